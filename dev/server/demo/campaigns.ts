import type { OfferInput } from '@halbeej/core/offers/offerInput';
import { daysBetween } from '@halbeej/core/values/time';
import { demoCoupons } from './landmarks';
import type { Text } from './products/item';

export interface Campaign extends Partial<Omit<OfferInput, 'title'>> {
  title: Text;
  /** Item codes. The first three are on the banner. */
  codes: string[];
}

/** Home shows the last one first. */
export const campaigns: Campaign[] = [
  {
    title: 'Feed your soil | मिट्टी को दें जैविक खाद',
    ...demoCoupons.organic,
    codes: ['VERMI', 'HUMIC', 'NEEMCAKE', 'RHIZOBIUM', 'SEAWEED'],
  },
  {
    title: 'A welcome gift | आपके स्वागत में छूट',
    ...demoCoupons.wholeShop,
    shopWide: true,
    usesPerBuyer: 1,
    codes: ['CUCUMBER-SHEETALF1', 'DAP', 'MKP'],
  },
  {
    title: 'Protect your crop | फ़सल की सुरक्षा',
    discountPct: 12,
    codes: ['IMIDA', 'MANCOZEB', 'EMAMECTIN', 'PROPICONAZOLE', 'CLODINAFOP'],
  },
  {
    title: 'Sowing season sale | बुवाई की सेल',
    discountPct: 15,
    codes: ['WHEAT-DBW187', 'CARROT-NANTES', 'CHICKPEA-JG14', 'MUSTARD-RH749', 'PEA-MITHAS10'],
  },
];

const dealPool = [
  'CALCIUM',
  'SULPHUR',
  'SPRAYER-BATTERY',
  'SPRAYER-HAND',
  'CHILLI-TEJALF1',
  'OKRA-KOMALF1',
  'TRICHODERMA',
  'COPPER',
  'CAULIFLOWER-YUKIF1',
  'BRINJAL-JAMUNIF1',
  'BORON',
  'MKP',
];

/** The two halves of the pool take alternate days. */
export function dealOn(date: string): Campaign {
  const turn = daysBetween('2000-01-01', date) % 2;
  const codes = dealPool.filter((_, index) => index % 2 === turn);
  return { title: 'Today only | सिर्फ़ आज', discountPct: 20, isDealOfDay: true, codes };
}
