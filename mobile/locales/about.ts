import { strings } from './strings';

export const about = strings({
  en: {
    title: 'About and privacy',
    gstin: 'GSTIN',
    officer: {
      title: 'Grievance officer',
      hint: 'If we have not put a problem right, tell this person. You will hear back within 48 hours, and have a decision within a month.',
      call: 'Call {{phone}}',
    },
    whoGetsWhat: 'Who gets your details',
    promise:
      'We use your details only to serve you, and never sell them. This app has no outside advertising and no tracking.',
    recipients: {
      staff: {
        who: 'Our staff',
        what: 'Your name, number, addresses, orders, rentals, recharges and complaints. Your farm profile only chooses what the app shows you first.',
      },
      courier: {
        who: 'The courier',
        what: 'The name, number and address on your parcel, what is in it and what is due, until it is delivered.',
      },
      supplier: {
        who: 'A machine’s supplier',
        what: 'Your name, number, address and dates, from our staff, to arrange a rental that you asked for.',
      },
      farmers: { who: 'Other farmers', what: 'Your reviews, with your first name only.' },
      sms: {
        who: 'The SMS company',
        what: 'Your number, and the sign-in or delivery code that we send you.',
      },
      payments: {
        who: 'The payment company',
        what: 'The amount, and what you type on its own screen. We never see your card number or UPI PIN.',
      },
      uic: {
        who: 'The UIC operator',
        what: 'Your card number, mobile number and recharge amount, if you save a card.',
      },
      push: {
        who: 'The notification service',
        what: 'The words of each notification, if you keep notifications on.',
      },
      tax: {
        who: 'The tax department',
        what: 'Your bills, with the name and address on them, when the law asks for them.',
      },
    },
    howToDelete: 'How to delete your account',
  },
  hi: {
    title: 'दुकान और आपकी जानकारी',
    gstin: 'GST नंबर',
    officer: {
      title: 'शिकायत अधिकारी',
      hint: 'अगर हमने आपकी दिक्कत दूर नहीं की, तो इन्हें बताएँ। 48 घंटे में जवाब और एक महीने में फ़ैसला मिलेगा।',
      call: '{{phone}} पर फ़ोन करें',
    },
    whoGetsWhat: 'आपकी जानकारी किसे मिलती है',
    promise:
      'आपकी जानकारी सिर्फ़ आपका काम करने में लगती है, हम इसे कभी नहीं बेचते। इस ऐप में न बाहर के विज्ञापन हैं, न आप पर नज़र रखी जाती है।',
    recipients: {
      staff: {
        who: 'हमारा स्टाफ़',
        what: 'आपका नाम, नंबर, पते, ऑर्डर, बुकिंग, रिचार्ज और शिकायतें। खेत की जानकारी से बस यह तय होता है कि आपको पहले क्या दिखे।',
      },
      courier: {
        who: 'डिलीवरी करने वाला',
        what: 'पार्सल पर लिखा नाम, नंबर और पता, उसका सामान और बाकी रकम, सिर्फ़ डिलीवरी होने तक।',
      },
      supplier: {
        who: 'मशीन का सप्लायर',
        what: 'आपकी माँगी मशीन भिजवाने के लिए हमारा स्टाफ़ उसे आपका नाम, नंबर, पता और तारीखें बताता है।',
      },
      farmers: { who: 'दूसरे किसान', what: 'आपके रिव्यू, सिर्फ़ आपके पहले नाम के साथ।' },
      sms: { who: 'SMS कंपनी', what: 'आपका नंबर, और आपको भेजा जाने वाला साइन इन या डिलीवरी कोड।' },
      payments: {
        who: 'पेमेंट कंपनी',
        what: 'रकम, और जो आप उसकी स्क्रीन पर भरते हैं। आपका कार्ड नंबर या UPI पिन हमें कभी नहीं दिखता।',
      },
      uic: {
        who: 'UIC कंपनी',
        what: 'कार्ड सेव करने पर आपका कार्ड नंबर, मोबाइल नंबर और रिचार्ज की रकम।',
      },
      push: { who: 'नोटिफ़िकेशन सेवा', what: 'नोटिफ़िकेशन चालू हों, तो हर नोटिफ़िकेशन में लिखी बात।' },
      tax: { who: 'टैक्स विभाग', what: 'कानून माँगे तो आपके बिल, उन पर लिखे नाम और पते के साथ।' },
    },
    howToDelete: 'अपना खाता कैसे मिटाएँ',
  },
});
