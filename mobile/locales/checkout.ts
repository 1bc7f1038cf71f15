import { strings } from './strings';

export const checkout = strings({
  en: {
    title: 'Checkout',
    deliverTo: 'Deliver to',
    payBy: 'Pay by',
    place: 'Place order',
    backToCart: 'Back to cart',
    needsAddress: 'Add an address to place the order.',
    offline: 'You are offline. Connect to place the order.',
    unanswered:
      'We could not confirm your order. It is safe to try again: it will not be placed twice.',
    wentThrough: 'Your order went through.',
    changed: {
      title: 'Your cart has changed',
      hint: 'Nothing has been ordered or charged yet.',
      quantity: 'You asked for {{requestedQty}}',
      prices: 'A price or an offer changed after you opened your cart.',
      before: 'Earlier total',
      now: 'New total',
      confirm: 'Confirm order for {{amount}}',
      chooseMethod: 'Choose how to pay',
    },
  },
  hi: {
    title: 'ऑर्डर पूरा करें',
    deliverTo: 'डिलीवरी का पता',
    payBy: 'पेमेंट का तरीका',
    place: 'ऑर्डर करें',
    backToCart: 'कार्ट पर लौटें',
    needsAddress: 'ऑर्डर करने के लिए पता जोड़ें।',
    offline: 'इंटरनेट नहीं है। ऑर्डर करने के लिए इंटरनेट से जुड़ें।',
    unanswered: 'ऑर्डर का जवाब नहीं मिला। बेफ़िक्र दोबारा कोशिश करें: ऑर्डर दो बार नहीं लगेगा।',
    wentThrough: 'आपका ऑर्डर लग गया था।',
    changed: {
      title: 'आपके कार्ट में बदलाव हुआ है',
      hint: 'अभी न ऑर्डर लगा है, न पैसे कटे हैं।',
      quantity: 'आपकी चुनी मात्रा: {{requestedQty}}',
      prices: 'कार्ट खोलने के बाद कोई दाम या ऑफ़र बदल गया है।',
      before: 'पहले का कुल',
      now: 'नया कुल',
      confirm: '{{amount}} का ऑर्डर पक्का करें',
      chooseMethod: 'पेमेंट का तरीका चुनें',
    },
  },
});
