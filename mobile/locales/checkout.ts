import { strings } from './strings';

export const checkout = strings({
  en: {
    title: 'Checkout',
    deliverTo: 'Deliver to',
    payBy: 'Pay by',
    place: 'Place order',
    backToCart: 'Back to cart',
    unanswered:
      'We could not confirm your order. It is safe to try again: it will not be placed twice.',
    earlierOrder: 'Your earlier try had already made an order, so no new one was placed.',
    wentThrough: 'Your order went through.',
    changed: {
      title: 'Your cart has changed',
      hint: 'Nothing has been ordered or charged yet.',
      quantity: 'You asked for {{requestedQty}}',
      prices: 'A price or an offer changed after you opened your cart.',
      stock: 'Some of it has sold since you added it.',
      total: 'The total was {{before}} and is now {{now}}.',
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
    unanswered: 'ऑर्डर का जवाब नहीं मिला। बेफ़िक्र दोबारा कोशिश करें: ऑर्डर दो बार नहीं होगा।',
    earlierOrder: 'पिछली कोशिश में ऑर्डर हो चुका था, इसलिए नया ऑर्डर नहीं किया।',
    wentThrough: 'आपका ऑर्डर हो गया था।',
    changed: {
      title: 'आपके कार्ट में बदलाव हुआ है',
      hint: 'अभी न ऑर्डर हुआ है, न पैसे कटे हैं।',
      quantity: 'आपकी चुनी मात्रा: {{requestedQty}}',
      prices: 'कार्ट खोलने के बाद कोई दाम या ऑफ़र बदल गया है।',
      stock: 'आपके चुनने के बाद कुछ सामान बिक गया है।',
      total: 'कुल पहले {{before}} था, अब {{now}} है।',
      confirm: '{{amount}} का ऑर्डर पक्का करें',
      chooseMethod: 'पेमेंट का तरीका चुनें',
    },
  },
});
