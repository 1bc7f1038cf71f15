import type { shopRefusals } from '@halbeej/core/shop/refusals';
import type { RefusalStrings } from '../strings';

export const shopErrors: RefusalStrings<typeof shopRefusals> = {
  en: {
    prefix_taken: '{{prefix}} is already in the zone “{{zone}}”.',
    too_many_zones: 'No more zones can be added. Put these PINs in a zone that you have.',
  },
  hi: {
    prefix_taken: '{{prefix}} पहले से “{{zone}}” इलाके में है।',
    too_many_zones: 'और इलाके नहीं जुड़ सकते। ये पिन कोड किसी मौजूदा इलाके में डालें।',
  },
};
