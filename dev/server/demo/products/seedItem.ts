import type { Quantity } from '@halbeej/core/catalogue/productInput';
import { type Crop, cropLabels, type Soil } from '@halbeej/core/values/farming';
import type { Motif } from '../art/motifs';
import type { Item } from './item';

const sowingTimes = {
  kharif: 'June to July | जून से जुलाई',
  autumn: 'September to October | सितंबर से अक्टूबर',
  rabi: 'October to November | अक्टूबर से नवंबर',
  summer: 'February to March | फ़रवरी से मार्च',
};

const VEGETABLE_SEED_HSN = '120991';
const fieldCropHsn: Partial<Record<Crop, string>> = {
  wheat: '100191',
  rice: '100610',
  maize: '100510',
  mustard: '120750',
  millet: '100821',
  chickpea: '071320',
  moong: '071331',
  soybean: '120110',
  groundnut: '120230',
  cotton: '120721',
  watermelon: '120770',
  pea: '071310',
};

/** Seed that is sown at this many grams an acre, or more, comes in sacks. */
const SACK_FROM_GRAMS = 6000;

export interface Seed extends Pick<Item, 'brand' | 'about' | 'packs'> {
  crop: Crop & Motif;
  variety: string;
  colour?: string;
  growing: [sown: keyof typeof sowingTimes, days: string, perAcre: Quantity, soils: Soil[]];
}

export function seedItem({ crop, variety, colour, growing, ...rest }: Seed): Item {
  const [sown, days, dose, soils] = growing;
  const { en, hi } = cropLabels[crop];
  return {
    ...rest,
    code: `${crop}-${variety.replaceAll(' ', '')}`.toUpperCase(),
    category: 'seeds',
    name: `${en} seed ${variety} | ${hi} बीज ${variety}`,
    crops: [crop],
    soils,
    dose,
    tax: [fieldCropHsn[crop] ?? VEGETABLE_SEED_HSN, 0],
    specs: [
      ['Variety | किस्म', variety],
      ['Sowing time | बुवाई का समय', sowingTimes[sown]],
      ['Ready in | फ़सल तैयार', `${days} days | ${days} दिन`],
      ['Purity | शुद्धता', 'At least 98% | कम से कम 98%'],
    ],
    look: {
      shape: dose.amount >= SACK_FROM_GRAMS ? 'sack' : 'packet',
      motif: crop,
      title: en.toUpperCase(),
      subtitle: `${hi} · ${variety}`,
      colour,
    },
  };
}
