import type { catalogueRefusals } from '@halbeej/core/catalogue/refusals';
import type { RefusalStrings } from '../strings';

export const catalogueErrors: RefusalStrings<typeof catalogueRefusals> = {
  en: {
    not_a_picture: 'That file is not a picture. Choose a JPEG, PNG or WebP.',
    sku_taken: 'Another product has this SKU.',
    unknown_picture: 'A picture is missing. Add it again.',
    unknown_product: 'One of these products no longer exists.',
    stock_moved: 'The stock changed while you were counting. Check the new figure and try again.',
    stock_out_of_range: 'Stock cannot go below the units held for open payments, or above 1 crore.',
    coupon_taken: 'Another offer already has this coupon code.',
    deal_with_coupon: 'A deal of the day cannot have a coupon code.',
  },
  hi: {
    not_a_picture: 'यह फ़ाइल फ़ोटो नहीं है। JPEG, PNG या WebP चुनें।',
    sku_taken: 'यह SKU किसी और सामान का है।',
    unknown_picture: 'एक फ़ोटो नहीं मिली। उसे दोबारा जोड़ें।',
    unknown_product: 'इनमें से एक सामान अब मौजूद नहीं है।',
    stock_moved: 'गिनती के बीच स्टॉक बदल गया। नई संख्या देखकर फिर कोशिश करें।',
    stock_out_of_range: 'स्टॉक चालू पेमेंट के लिए रोके गए सामान से कम या 1 करोड़ से ज़्यादा नहीं हो सकता।',
    coupon_taken: 'यह कूपन कोड किसी दूसरे ऑफ़र में है।',
    deal_with_coupon: 'आज की डील में कूपन कोड नहीं हो सकता।',
  },
};
