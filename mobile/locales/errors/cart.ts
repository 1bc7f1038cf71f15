import type { cartRefusals } from '@halbeej/core/cart/refusals';
import type { RefusalStrings } from '../strings';

export const cartErrors: RefusalStrings<typeof cartRefusals> = {
  en: {
    call_to_order: 'This item is ordered by phone. Open it and tap “Call to order”.',
    product_withdrawn: 'We no longer sell this item.',
    coupon_unknown: 'There is no such coupon. Check the code.',
    coupon_expired: 'This coupon has expired.',
    coupon_used_up: 'You have already used this coupon.',
    coupon_no_match: 'This coupon is not for the items in your cart.',
    coupon_beaten: 'You already have an offer as good as this coupon, or better.',
  },
  hi: {
    call_to_order: 'यह सामान फ़ोन पर ऑर्डर होता है। इसे खोलकर हमें फ़ोन करें।',
    product_withdrawn: 'यह सामान अब हमारे यहाँ नहीं बिकता।',
    coupon_unknown: 'ऐसा कोई कूपन नहीं है। कोड जाँच लें।',
    coupon_expired: 'इस कूपन की तारीख निकल चुकी है।',
    coupon_used_up: 'आप यह कूपन पहले इस्तेमाल कर चुके हैं।',
    coupon_no_match: 'यह कूपन आपके कार्ट के सामान पर नहीं चलता।',
    coupon_beaten: 'आपको इस कूपन जितनी या इससे ज़्यादा छूट पहले से मिल रही है।',
  },
};
