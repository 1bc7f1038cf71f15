import { strings } from './strings';

export const deletion = strings({
  en: {
    guest: {
      title: 'Delete your HalBeej account',
      steps:
        'Sign in with the account’s mobile number, check what will be cancelled, and confirm. The account is deleted at once.',
      signIn: 'Sign in to delete it',
    },
    goes: {
      title: 'What is erased',
      text: 'Your name, mobile number, addresses, farm profile, cart, saved UIC, reviews, complaints and messages. The money on your UIC card stays on it.',
    },
    stays: {
      title: 'What we keep',
      text: 'The numbers, goods, amounts, tax and state of past orders, bills, rentals and recharges, without your name or address. They stay in our accounts for good.',
    },
    underWay: {
      title: 'If something is under way',
      text: 'Orders not yet shipped and rentals not yet started are cancelled, and what you paid comes back. A parcel on the road, a machine in use, or a pending payment or recharge must finish first.',
    },
    notYet: 'It cannot be deleted yet',
    open: 'Open',
    blockers: {
      parcel_on_road: 'Order {{number}} is on its way. Come back once it has reached you.',
      payment_pending:
        'The payment for order {{number}} is still open. It closes within 15 minutes.',
      machine_in_use: 'You have a rented machine. Return it first.',
      recharge_pending: 'A UIC recharge is pending. Come back once it has finished.',
      parcels_to_deliver:
        'You have parcels to deliver. Deliver them, or ask staff to reassign them.',
      cash_in_hand: 'You hold cash from deliveries. Hand it in at the shop first.',
      last_staff: 'Yours is the only staff account. Make someone else staff first.',
    },
    ends: {
      title: 'If you delete it now',
      order: 'Order {{number}} is cancelled.',
      paidOrder: 'Order {{number}} is cancelled, and {{amount}} goes back the way you paid.',
      rental: 'Rental {{number}} is cancelled.',
      ticket: 'Complaint {{number}} is withdrawn, with no reply or refund.',
    },
    owed: 'We still owe you {{amount}} and will send it back the way you paid. Without your number we cannot reach you if your bank refuses it, so it is safer to wait for it.',
    button: 'Delete my account',
    confirm: {
      title: 'Delete this account for good?',
      message: 'The account of {{phone}} cannot be brought back.',
      yes: 'Yes, delete it',
      keep: 'Keep my account',
    },
    done: 'Your account is deleted',
  },
  hi: {
    guest: {
      title: 'अपना हल बीज खाता मिटाएँ',
      steps: 'खाते के मोबाइल नंबर से साइन इन करें, देखें कि क्या-क्या रद्द होगा, और हाँ करें। खाता तुरंत मिट जाएगा।',
      signIn: 'मिटाने के लिए साइन इन करें',
    },
    goes: {
      title: 'क्या मिट जाएगा',
      text: 'आपका नाम, मोबाइल नंबर, पते, खेत की जानकारी, कार्ट, सेव किया UIC, रिव्यू, शिकायतें और संदेश। UIC कार्ड का पैसा कार्ड में ही रहेगा।',
    },
    stays: {
      title: 'हमारे पास क्या रहेगा',
      text: 'पुराने ऑर्डर, बिल, बुकिंग और रिचार्ज के नंबर, सामान, रकम, टैक्स और राज्य, आपके नाम-पते के बिना। ये हमारे हिसाब में हमेशा रहते हैं।',
    },
    underWay: {
      title: 'अगर कोई काम चल रहा है',
      text: 'जो ऑर्डर अभी भेजे नहीं गए और जो बुकिंग शुरू नहीं हुई, वे रद्द होंगे और आपका पैसा लौटेगा। पार्सल रास्ते में हो, मशीन आपके पास हो, या पेमेंट या रिचार्ज अधूरा हो, तो पहले उसे पूरा होने दें।',
    },
    notYet: 'खाता अभी नहीं मिट सकता',
    open: 'खोलें',
    blockers: {
      parcel_on_road: 'ऑर्डर {{number}} रास्ते में है। सामान मिलने के बाद यहाँ आएँ।',
      payment_pending: 'ऑर्डर {{number}} का पेमेंट अभी अधूरा है। 15 मिनट में उसका फ़ैसला हो जाएगा।',
      machine_in_use: 'किराए की एक मशीन आपके पास है। पहले उसे लौटाएँ।',
      recharge_pending: 'एक UIC रिचार्ज अभी अधूरा है। उसके पूरा होने पर यहाँ आएँ।',
      parcels_to_deliver: 'आपको कुछ पार्सल पहुँचाने हैं। उन्हें पहुँचाएँ, या स्टाफ़ से किसी और को दिलवाएँ।',
      cash_in_hand: 'डिलीवरी का कैश आपके पास है। पहले उसे दुकान में जमा करें।',
      last_staff: 'दुकान का अकेला स्टाफ़ खाता आपका है। पहले किसी और को स्टाफ़ बनाएँ।',
    },
    ends: {
      title: 'अभी खाता मिटाने पर',
      order: 'ऑर्डर {{number}} रद्द हो जाएगा।',
      paidOrder: 'ऑर्डर {{number}} रद्द होगा, और {{amount}} वहीं लौटेंगे जहाँ से आपने दिए थे।',
      rental: 'बुकिंग {{number}} रद्द हो जाएगी।',
      ticket: 'शिकायत {{number}} हट जाएगी, उसका जवाब या रिफ़ंड नहीं मिलेगा।',
    },
    owed: 'हमें आपके {{amount}} लौटाने हैं, जो वहीं भेजे जाएँगे जहाँ से आपने दिए थे। बैंक ने न लिए तो नंबर के बिना हम आप तक नहीं पहुँच पाएँगे, इसलिए पैसे आने तक रुकना बेहतर है।',
    button: 'मेरा खाता मिटाएँ',
    confirm: {
      title: 'यह खाता हमेशा के लिए मिटाएँ?',
      message: '{{phone}} का खाता फिर वापस नहीं आएगा।',
      yes: 'हाँ, मिटा दें',
      keep: 'खाता रहने दें',
    },
    done: 'आपका खाता मिटा दिया गया',
  },
});
