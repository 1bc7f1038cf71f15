import type { EquipmentType } from '@halbeej/core/rentals/equipment';
import type { SupplierInput } from '@halbeej/core/rentals/suppliers';
import type { Machine } from './art/machines';

export interface FleetMachine {
  type: EquipmentType;
  en: string;
  hi: string;
  /** In rupees. */
  rate: number;
  deposit: number;
  includes: ('driver' | 'fuel')[];
  scene: [machine: Machine, colour: string];
}

// prettier-ignore
export const fleet = {
  tractor: { type: 'tractor', en: '35 HP tractor', hi: '35 HP ट्रैक्टर', rate: 800, deposit: 2000, includes: [], scene: ['tractor', '#C62828'] },
  rotavator: { type: 'rotavator', en: 'Rotavator, 6 feet', hi: 'रोटावेटर, 6 फ़ुट', rate: 900, deposit: 1500, includes: [], scene: ['rotavator', '#EF6C00'] },
  seedDrill: { type: 'seed_drill', en: 'Zero-till seed drill', hi: 'ज़ीरो-टिल सीड ड्रिल', rate: 600, deposit: 1000, includes: [], scene: ['seedDrill', '#1565C0'] },
  pump: { type: 'pump', en: '5 HP water pump', hi: '5 HP पानी का पंप', rate: 350, deposit: 500, includes: [], scene: ['pump', '#23824A'] },
  combine: { type: 'harvester', en: 'Combine harvester', hi: 'कंबाइन हार्वेस्टर', rate: 14000, deposit: 5000, includes: ['driver', 'fuel'], scene: ['combine', '#23824A'] },
  baler: { type: 'baler', en: 'Straw baler', hi: 'पराली बेलर', rate: 4500, deposit: 4000, includes: ['driver'], scene: ['baler', '#C62828'] },
  leveller: { type: 'leveller', en: 'Laser land leveller', hi: 'लेज़र लैंड लेवलर', rate: 3200, deposit: 3000, includes: ['driver'], scene: ['leveller', '#F9A825'] },
  thresher: { type: 'thresher', en: 'Multi-crop thresher', hi: 'मल्टी-क्रॉप थ्रेशर', rate: 1800, deposit: 2000, includes: ['driver'], scene: ['thresher', '#1565C0'] },
  trolley: { type: 'trolley', en: 'Tipping trolley, 5 tonnes', hi: 'टिपिंग ट्रॉली, 5 टन', rate: 500, deposit: 1000, includes: [], scene: ['trolley', '#00838F'] },
  cultivator: { type: 'cultivator', en: 'Cultivator, 9 tines', hi: 'कल्टीवेटर, 9 फाल', rate: 400, deposit: 0, includes: [], scene: ['cultivator', '#C62828'] },
  drone: { type: 'drone', en: 'Spraying drone with pilot', hi: 'छिड़काव ड्रोन, पायलट के साथ', rate: 6000, deposit: 0, includes: ['driver', 'fuel'], scene: ['drone', '#37474F'] },
  boomSprayer: { type: 'sprayer', en: 'Boom sprayer, 400 litres', hi: 'बूम स्प्रेयर, 400 लीटर', rate: 1100, deposit: 1500, includes: [], scene: ['boomSprayer', '#F9A825'] },
  unverifiedTractor: { type: 'tractor', en: '50 HP tractor', hi: '50 HP ट्रैक्टर', rate: 2200, deposit: 3000, includes: ['driver'], scene: ['tractor', '#1565C0'] },
} satisfies Record<string, FleetMachine>;
export type FleetName = keyof typeof fleet;

// prettier-ignore
export const owners: (SupplierInput & { machines: FleetName[] })[] = [
  { name: 'Balaji Tractors', phone: '+919000000105', district: 'Lucknow', verified: false, machines: ['unverifiedTractor'] },
  { name: 'Godavari Agri Services', phone: '+919000000104', district: 'Nashik', verified: true, machines: ['boomSprayer', 'drone'] },
  { name: 'Maurya Krishi Yantra', phone: '+919000000103', district: 'Hardoi', verified: true, machines: ['cultivator', 'trolley', 'thresher'] },
  { name: 'Awadh Agro Hire', phone: '+919000000101', district: 'Sitapur', verified: true, machines: ['pump', 'seedDrill', 'rotavator', 'tractor'] },
  { name: 'Sandhu Harvesters', phone: '+919000000102', district: 'Karnal', verified: true, machines: ['leveller', 'baler', 'combine'] },
];
