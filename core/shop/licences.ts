import { keysOf, type Vocabulary } from '../values/vocabulary';

/** The licences that an Indian dealer in farm inputs must quote on its bills. */
export const licenceLabels = {
  seeds: { en: 'Seed licence', hi: 'बीज लाइसेंस' },
  fertilizers: { en: 'Fertilizer licence', hi: 'खाद लाइसेंस' },
  pesticides: { en: 'Pesticide licence', hi: 'कीटनाशक लाइसेंस' },
} satisfies Vocabulary;

export const licenceKinds = keysOf(licenceLabels);
