import { keyIn, type Vocabulary } from '../values/vocabulary';

export const equipmentLabels = {
  tractor: { en: 'Tractor', hi: 'ट्रैक्टर' },
  rotavator: { en: 'Rotavator', hi: 'रोटावेटर' },
  cultivator: { en: 'Cultivator', hi: 'कल्टीवेटर' },
  plough: { en: 'Plough', hi: 'हल' },
  leveller: { en: 'Leveller', hi: 'लेवलर' },
  seed_drill: { en: 'Seed drill', hi: 'सीड ड्रिल' },
  transplanter: { en: 'Transplanter', hi: 'रोपाई मशीन' },
  weeder: { en: 'Weeder', hi: 'निराई मशीन' },
  sprayer: { en: 'Sprayer', hi: 'स्प्रे मशीन' },
  drone: { en: 'Drone', hi: 'ड्रोन' },
  pump: { en: 'Pump', hi: 'पंप' },
  harvester: { en: 'Harvester', hi: 'हार्वेस्टर' },
  thresher: { en: 'Thresher', hi: 'थ्रेशर' },
  baler: { en: 'Baler', hi: 'बेलर' },
  trolley: { en: 'Trolley', hi: 'ट्रॉली' },
  other: { en: 'Other', hi: 'अन्य' },
} satisfies Vocabulary;
export const EquipmentType = keyIn(equipmentLabels);
export type EquipmentType = keyof typeof equipmentLabels;
