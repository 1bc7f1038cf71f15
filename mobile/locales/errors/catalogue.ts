import type { catalogueRefusals } from '@halbeej/core/catalogue/refusals';
import type { RefusalStrings } from '../strings';

export const catalogueErrors: RefusalStrings<typeof catalogueRefusals> = {
  en: {
    not_a_picture: 'That file is not a picture. Choose a JPEG, PNG or WebP.',
    sku_taken: 'Another product has this SKU.',
  },
  hi: {
    not_a_picture: 'यह फ़ाइल फ़ोटो नहीं है। JPEG, PNG या WebP चुनें।',
    sku_taken: 'यह SKU किसी और सामान का है।',
  },
};
