import { keyIn, type Vocabulary } from '../values/vocabulary';

export const categoryLabels = {
  seeds: { en: 'Seeds', hi: 'बीज' },
  fertilizers: { en: 'Fertilizers', hi: 'खाद' },
  pesticides: { en: 'Pesticides', hi: 'कीटनाशक' },
  machinery: { en: 'Farm machinery', hi: 'खेती की मशीनें' },
  tissue_culture: { en: 'Tissue culture', hi: 'टिश्यू कल्चर' },
} satisfies Vocabulary;
export const Category = keyIn(categoryLabels);
export type Category = keyof typeof categoryLabels;
