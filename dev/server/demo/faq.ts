import { FaqInput } from '@halbeej/core/faq/api';
import { addFaqEntry } from '@halbeej/server/faq/entries';
import type { Shop } from '@halbeej/server/shop';
import { bilingual, type Text } from './products/item';

const faq: Record<Text, [question: Text, answerInEnglish: string, answerInHindi: string][]> = {
  'Orders | ऑर्डर': [
    [
      'How do I order? | ऑर्डर कैसे करें?',
      'Add what you need to the cart, up to 10 of each product. Then open the cart, choose your address and how you will pay, and place the order.',
      'जो चाहिए उसे कार्ट में डालें, हर सामान के 10 पैक तक। फिर कार्ट खोलें, पता और पेमेंट का तरीका चुनें, और ऑर्डर कर दें।',
    ],
    [
      'Can I order by phone? | क्या फ़ोन पर ऑर्डर हो सकता है?',
      'Yes. Call us and we will enter the order for you; you pay on delivery. Tissue culture plants are sold only this way.',
      'हाँ। हमें फ़ोन करें, हम आपका ऑर्डर लिख लेंगे और पैसा डिलीवरी पर लेंगे। टिश्यू कल्चर के पौधे सिर्फ़ इसी तरह मिलते हैं।',
    ],
    [
      'Can I cancel an order? | क्या ऑर्डर रद्द हो सकता है?',
      'Yes, until it is shipped: open it in My orders and tap Cancel order. All that you paid comes back. If it has already left, call us.',
      'हाँ, जब तक सामान भेजा नहीं गया। "मेरे ऑर्डर" में उसे खोलकर रद्द करें, पूरा पैसा लौट आएगा। सामान निकल चुका हो तो हमें फ़ोन करें।',
    ],
  ],
  'Delivery | डिलीवरी': [
    [
      'When will my order arrive? | सामान कब तक आएगा?',
      'Usually within five days. You see the date for your PIN code before you order, and each step afterwards in My orders.',
      'आम तौर पर पाँच दिन में। आपके पिन कोड की तारीख ऑर्डर से पहले दिख जाती है, और बाद की हर खबर "मेरे ऑर्डर" में मिलती है।',
    ],
    [
      'What does delivery cost? | डिलीवरी का कितना लगता है?',
      'Nothing when your goods come to ₹499 or more after discounts. Below that it is ₹49.',
      'छूट के बाद सामान ₹499 या ज़्यादा का हो तो कुछ नहीं। इससे कम पर ₹49 लगते हैं।',
    ],
    [
      'What is the delivery code? | डिलीवरी कोड क्या है?',
      'Four digits that you get in the app and by SMS when your parcel sets out. Tell them to the courier only once the goods are in your hands.',
      'पार्सल निकलने पर आपको ऐप में और SMS से चार अंक मिलते हैं। सामान हाथ में आने के बाद ही ये अंक डिलीवरी वाले को बताएँ।',
    ],
  ],
  'Payments and refunds | पेमेंट और रिफ़ंड': [
    [
      'How can I pay? | पेमेंट कैसे कर सकते हैं?',
      'By UPI, card, net banking or wallet. For an order of up to ₹5,000 you can also pay cash on delivery.',
      'UPI, कार्ड, नेट बैंकिंग या वॉलेट से। ₹5,000 तक के ऑर्डर का पैसा डिलीवरी पर कैश में भी दे सकते हैं।',
    ],
    [
      'Money was taken, but my order failed | पैसा कट गया, पर ऑर्डर नहीं हुआ',
      'We send it back without your asking, and the order shows the refund. Banks usually take 5 to 7 working days. Your cart is as you left it.',
      'यह पैसा हम खुद लौटा देते हैं, और रिफ़ंड उसी ऑर्डर में दिखता है। बैंक में 5 से 7 कामकाजी दिन लगते हैं। आपका कार्ट वैसा ही रहता है।',
    ],
    [
      'My goods are wrong, damaged or expired | सामान गलत, खराब या एक्सपायर निकला',
      'Keep the pack, open the order and tap Report a problem. You get a complaint number at once, our reply within 48 hours, and a decision within a month.',
      'पैक सँभालकर रखें, ऑर्डर खोलें और "शिकायत करें" दबाएँ। शिकायत नंबर तुरंत, हमारा जवाब 48 घंटे में और फ़ैसला एक महीने में मिलेगा।',
    ],
    [
      'Will I get a bill? | क्या पक्का बिल मिलेगा?',
      'Yes. Once your order is shipped, open it to save or share its GST bill, which carries our licence numbers.',
      'हाँ। सामान भेजे जाने के बाद ऑर्डर खोलकर GST बिल सेव करें या किसी को भेजें। उस पर हमारे लाइसेंस नंबर भी होते हैं।',
    ],
  ],
  'Renting machines | मशीन किराया': [
    [
      'How do I rent a machine? | मशीन किराए पर कैसे लें?',
      'Open Rent, choose a machine and up to 30 days from tomorrow onwards, and send the request. When we confirm it you get the supplier’s number. You can cancel until the machine is handed over.',
      '"किराया" खोलें, मशीन चुनें, कल या उसके बाद के 30 दिन तक चुनें और बुकिंग भेजें। पक्की होने पर सप्लायर का नंबर मिलेगा। मशीन मिलने से पहले कभी भी रद्द कर सकते हैं।',
    ],
    [
      'When do I pay the rent and deposit? | किराया और ज़मानत कब देनी है?',
      'You pay both to the supplier when the machine is handed over, and nothing in the app. The deposit comes back when you return the machine.',
      'दोनों मशीन मिलते समय सप्लायर को देने हैं, ऐप में कुछ नहीं। मशीन लौटाने पर ज़मानत वापस मिल जाती है।',
    ],
  ],
  'UIC and your account | UIC और आपका खाता': [
    [
      'What is a UIC, and how do I recharge it? | UIC क्या है और रिचार्ज कैसे होता है?',
      'It is a prepaid farmer card with a 12-digit number, which is not your Aadhaar number. Save it once under UIC recharge, then add ₹100 to ₹10,000 online. A recharge that fails is refunded.',
      'यह किसानों का प्रीपेड कार्ड है। इसका 12 अंकों का नंबर आधार नंबर नहीं है। "UIC रिचार्ज" में इसे एक बार सेव करें, फिर ₹100 से ₹10,000 तक ऑनलाइन डालें। रिचार्ज न हो पाए तो पैसा लौट आता है।',
    ],
    [
      'Does the app work without a signal? | क्या ऐप बिना इंटरनेट के चलता है?',
      'You can still see the products and orders that you have opened, your cart, your delivery code and this page. Ordering and paying need a signal.',
      'पहले खोले हुए सामान और ऑर्डर, कार्ट, डिलीवरी कोड और यह पेज दिखते रहते हैं। ऑर्डर और पेमेंट के लिए इंटरनेट चाहिए।',
    ],
    [
      'My family shares this phone. Is that safe? | फ़ोन घर में सब चलाते हैं, कोई दिक्कत तो नहीं?',
      'Sign out in Account when you have finished. That clears your details from the phone, and your orders and cart return when you sign in again.',
      'काम हो जाने पर "खाता" में जाकर साइन आउट कर दें। इससे आपकी जानकारी फ़ोन से हट जाती है, और दोबारा साइन इन करने पर ऑर्डर और कार्ट लौट आते हैं।',
    ],
  ],
};

export function addFaq(shop: Shop): Promise<void> {
  return shop.transaction(async (tx) => {
    for (const [topic, entries] of Object.entries(faq)) {
      for (const [question, en, hi] of entries) {
        const entry = {
          topic: bilingual(topic),
          question: bilingual(question),
          answer: { en, hi },
        };
        await addFaqEntry(tx, FaqInput.parse(entry));
      }
    }
  });
}
