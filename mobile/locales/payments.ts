import { strings } from './strings';

export const payments = strings({
  en: {
    title: 'Payment',
    methods: {
      cod: 'Cash on delivery',
      upi: 'UPI',
      card: 'Card',
      net_banking: 'Net banking',
      wallet: 'Wallet',
      online: 'Online payment',
    },
    hints: {
      cod: 'Pay when it reaches you',
      upi: 'Any UPI app',
      card: 'Debit, credit or RuPay Kisan card',
      net_banking: "Through your bank's own page",
      wallet: 'From your wallet balance',
    },
    cashLimit: 'Only for orders up to {{limit}}',
    paying: 'Finish paying in the payment window',
    payingHint: 'Your items are kept for you for 15 minutes.',
    checking: 'Checking your payment',
    checkingHint:
      'Do not pay again. If money has left your account, this order will be placed or all of it will come back.',
    stillChecking: 'We are still checking your last payment. Look at it before you order again.',
    see: 'See payment',
    notPaid: 'I did not pay',
    failure: {
      cancelled: 'Payment cancelled. Your cart is as you left it.',
      failed: 'Payment failed. Your cart is as you left it.',
    },
    failureHint:
      'The payment did not go through, so nothing was ordered. If money left your account, all of it will come back.',
    refund: {
      title: 'Refund of {{amount}}',
      reference: 'Reference: {{reference}}',
      status: { pending: 'On its way', processed: 'Refunded', failed: 'Delayed' },
      hints: {
        pending: 'Banks usually take 5 to 7 working days.',
        processed: 'If your account does not show it, give your bank this reference.',
        failed: 'It did not go through at first. We still owe it to you and will send it again.',
      },
      reasons: {
        cancelled: 'For the cancelled order',
        late_payment: 'For a payment that placed no order',
        complaint: 'For the problem that you reported',
        recharge_failed: 'For the failed recharge',
      },
    },
  },
  hi: {
    title: 'पेमेंट',
    methods: {
      cod: 'कैश ऑन डिलीवरी',
      upi: 'UPI',
      card: 'कार्ड',
      net_banking: 'नेट बैंकिंग',
      wallet: 'वॉलेट',
      online: 'ऑनलाइन पेमेंट',
    },
    hints: {
      cod: 'सामान मिलने पर कैश दें',
      upi: 'कोई भी UPI ऐप',
      card: 'डेबिट, क्रेडिट या रुपे किसान कार्ड',
      net_banking: 'अपने बैंक के पेज से',
      wallet: 'वॉलेट के बैलेंस से',
    },
    cashLimit: 'सिर्फ़ {{limit}} तक के ऑर्डर पर',
    paying: 'अपना पेमेंट पूरा करें',
    payingHint: 'आपका सामान 15 मिनट तक आपके लिए रखा है।',
    checking: 'आपका पेमेंट जाँच रहे हैं',
    checkingHint: 'दोबारा पेमेंट न करें। पैसे कटे हैं तो यह ऑर्डर हो जाएगा या पूरे पैसे वापस आएँगे।',
    stillChecking: 'आपके पिछले पेमेंट की जाँच चल रही है। दोबारा ऑर्डर करने से पहले उसे देख लें।',
    see: 'पेमेंट देखें',
    notPaid: 'मैंने पेमेंट नहीं किया',
    failure: {
      cancelled: 'पेमेंट रद्द हो गया। आपका कार्ट वैसा ही है।',
      failed: 'पेमेंट नहीं हो पाया। आपका कार्ट वैसा ही है।',
    },
    failureHint: 'पेमेंट पूरा नहीं हुआ, इसलिए ऑर्डर नहीं हुआ। पैसे कटे हैं तो पूरे वापस आएँगे।',
    refund: {
      title: '{{amount}} का रिफ़ंड',
      reference: 'रेफ़रेंस नंबर: {{reference}}',
      status: { pending: 'भेजा जा रहा है', processed: 'पैसे लौटा दिए', failed: 'देर हो रही है' },
      hints: {
        pending: 'बैंक में आम तौर पर 5 से 7 कामकाजी दिन लगते हैं।',
        processed: 'खाते में न दिखे तो बैंक को यह रेफ़रेंस नंबर बताएँ।',
        failed: 'पहली बार में पैसे नहीं पहुँचे। ये आपके ही हैं, हम दोबारा भेजेंगे।',
      },
      reasons: {
        cancelled: 'रद्द हुए ऑर्डर के लिए',
        late_payment: 'उस पेमेंट के लिए जिससे ऑर्डर नहीं हुआ',
        complaint: 'आपकी शिकायत के लिए',
        recharge_failed: 'न हो पाए रिचार्ज के लिए',
      },
    },
  },
});
