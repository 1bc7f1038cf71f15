import type { Item, Listed, Text } from './item';

interface Machine extends Listed, Pick<Item, 'tax'> {
  feature: [key: Text, value: Text];
  weightKg: number;
}

const listed: Machine[] = [
  {
    code: 'SPRAYER-BATTERY',
    brand: 'phuhaar',
    name: 'Battery knapsack sprayer, 16 L | बैटरी स्प्रे पंप, 16 लीटर',
    about:
      'Sprays about 20 tanks on a charge. Comes with four nozzles and a charger. | एक चार्ज में करीब 20 टंकी छिड़काव। चार नोज़ल और चार्जर साथ में।',
    packs: [['1 piece', 2450, 3400]],
    feature: ['Battery | बैटरी', '12 V, 8 Ah'],
    weightKg: 5.5,
    tax: ['842441', 5],
    look: { machine: 'batterySprayer' },
  },
  {
    code: 'TRACTOR',
    brand: 'halveer',
    name: 'Tractor 4500, 45 HP | ट्रैक्टर 4500, 45 एचपी',
    about:
      'Three cylinders, power steering and an 1,800 kg lift for rotavator and trolley work. | तीन सिलेंडर, पावर स्टीयरिंग और 1,800 किलो की लिफ़्ट। रोटावेटर और ट्रॉली के लिए बढ़िया।',
    packs: [['1 piece', 685000, 720000, 12]],
    feature: ['Power | ताकत', '45 HP'],
    weightKg: 1950,
    tax: ['870192', 5],
    look: { machine: 'tractor' },
  },
  {
    code: 'PUMP',
    brand: 'phuhaar',
    name: 'Petrol water pump, 3 inch | पेट्रोल वाटर पंप, 3 इंच',
    about:
      'Lifts up to 900 litres a minute from a canal, pond or shallow well. | नहर, तालाब या उथले कुएँ से हर मिनट 900 लीटर तक पानी उठाता है।',
    packs: [['1 piece', 11900, 14500, 35]],
    feature: ['Power | ताकत', '6.5 HP'],
    weightKg: 26,
    tax: ['841370', 18],
    look: { machine: 'pump' },
  },
  {
    code: 'TILLER',
    brand: 'solcaro',
    name: 'Power weeder, 7 HP | पावर वीडर, 7 एचपी',
    about:
      'Weeds and loosens the soil between rows of cane and vegetables. | गन्ने और सब्ज़ी की कतारों के बीच निराई-गुड़ाई करता है।',
    packs: [['1 piece', 38500, 46000, 18]],
    feature: ['Working width | काम की चौड़ाई', '90 cm'],
    weightKg: 78,
    tax: ['843229', 5],
    look: { machine: 'weeder' },
  },
  {
    code: 'ROTAVATOR',
    brand: 'solcaro',
    name: 'Rotavator, 6 feet | रोटावेटर, 6 फ़ुट',
    about:
      'Makes a fine seedbed in one pass behind a tractor of 40 HP or more. | 40 एचपी या बड़े ट्रैक्टर से एक ही बार में खेत बुवाई के लिए तैयार।',
    packs: [['1 piece', 104000, 118000, 14]],
    feature: ['Blades | ब्लेड', '42'],
    weightKg: 430,
    tax: ['843280', 5],
    look: { machine: 'rotavator' },
  },
  {
    code: 'SEED-DRILL',
    brand: 'halveer',
    name: 'Seed and fertilizer drill, 9 row | सीड ड्रिल (बीज-खाद), 9 कतार',
    about:
      'Places seed and fertilizer together at an even depth. | बीज और खाद को एक साथ बराबर गहराई पर डालती है।',
    packs: [['1 piece', 52000, 58500, 2]],
    feature: ['Rows | कतारें', '9'],
    weightKg: 290,
    tax: ['843239', 5],
    look: { machine: 'seedDrill', colour: '#23824A' },
  },
  {
    code: 'CULTIVATOR',
    brand: 'halveer',
    name: 'Spring cultivator, 9 tine | स्प्रिंग कल्टीवेटर, 9 टाइन',
    about:
      'Sprung tines ride over stones and roots. The points can be reversed. | स्प्रिंग वाले टाइन पत्थर और जड़ों से नहीं टूटते। फाल पलटकर भी लगते हैं।',
    packs: [['1 piece', 27500, 31000, 20]],
    feature: ['Tines | टाइन', '9'],
    weightKg: 215,
    tax: ['843229', 5],
    look: { machine: 'cultivator' },
  },
  {
    code: 'THRESHER',
    brand: 'halveer',
    name: 'Multi-crop thresher | मल्टीक्रॉप थ्रेशर',
    about:
      'Threshes and cleans wheat, gram, mustard and soybean. | गेहूँ, चना, सरसों और सोयाबीन की मड़ाई और सफ़ाई करता है।',
    packs: [['1 piece', 168000, 185000, 11]],
    feature: ['Tractor needed | ट्रैक्टर चाहिए', '35 HP'],
    weightKg: 1250,
    tax: ['843352', 5],
    look: { machine: 'thresher', colour: '#14808C' },
  },
  {
    code: 'CHAFF-CUTTER',
    brand: 'halveer',
    name: 'Hand chaff cutter | हाथ वाली चारा मशीन',
    about:
      'A cast-iron wheel with two steel blades, for green or dry fodder. | ढलवाँ लोहे का चक्का और स्टील के दो गंडासे, हरे और सूखे चारे के लिए।',
    packs: [['1 piece', 7800, 9200, 26]],
    feature: ['Blades | ब्लेड', '2'],
    weightKg: 70,
    tax: ['843610', 5],
    look: { machine: 'chaffCutter', colour: '#23824A' },
  },
  {
    code: 'SPRAYER-HAND',
    brand: 'phuhaar',
    name: 'Hand knapsack sprayer, 16 L | हाथ वाला स्प्रे पंप, 16 लीटर',
    about:
      'A lever pump with a steel lance and padded straps. Needs no charging. | स्टील की नली और गद्देदार पट्टों वाला पंप। चार्ज करने की ज़रूरत नहीं।',
    packs: [['1 piece', 1090, 1500]],
    feature: ['Pressure | दबाव', '3 bar'],
    weightKg: 3.2,
    tax: ['842441', 5],
    look: { machine: 'handSprayer', colour: '#D99A06' },
  },
  {
    code: 'DRIP',
    brand: 'talmira',
    name: 'Drip irrigation pipe, 16 mm | ड्रिप सिंचाई पाइप, 16 मिमी',
    about:
      'A dripper every 40 cm gives 4 litres an hour at the root. | हर 40 सेमी पर ड्रिपर, जो जड़ में हर घंटे 4 लीटर पानी देता है।',
    packs: [['1 piece', 1350, 1750]],
    feature: ['Length | लंबाई', '100 m'],
    weightKg: 4,
    tax: ['842482', 5],
    look: { machine: 'dripPipe' },
  },
  {
    code: 'SICKLE',
    brand: 'halveer',
    name: 'Serrated sickle | दाँतेदार दराँती (हँसिया)',
    about:
      'A carbon steel blade on a sheesham handle, for harvest and fodder. | शीशम के हत्थे पर कार्बन स्टील की धार, कटाई और चारे के लिए।',
    packs: [['1 piece', 185, 250]],
    feature: ['Blade | धार', '23 cm'],
    weightKg: 0.25,
    tax: ['820190', 0],
    look: { machine: 'sickle', colour: '#A8642A' },
  },
];

export const machinery = listed.map(({ feature, weightKg, ...rest }): Item => ({
  ...rest,
  category: 'machinery',
  specs: [
    feature,
    ['Weight | वज़न', `${weightKg} kg | ${weightKg} किलो`],
    ['Warranty | वारंटी', '1 year | 1 साल'],
  ],
}));
