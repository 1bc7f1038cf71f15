import type { Toxicity } from '@halbeej/core/catalogue/productInput';
import { bilingual, grams, type Item, ml, type PackLook, type Text } from './item';

const kinds = { insecticide: 'कीटनाशक', fungicide: 'फफूँदनाशक', herbicide: 'खरपतवारनाशक' };

interface Pesticide extends Pick<Item, 'code' | 'brand' | 'packs' | 'dose' | 'crops'> {
  label: [ingredient: Text, strength: string, kind: keyof typeof kinds, toxicity: Toxicity];
  controls: Text;
  look: Omit<PackLook, 'title' | 'subtitle'>;
}

const listed: Pesticide[] = [
  {
    code: 'IMIDA',
    brand: 'fasalDhal',
    label: ['Imidacloprid | इमिडाक्लोप्रिड', '17.8% SL', 'insecticide', 'yellow'],
    controls: 'Aphids, jassids and whitefly | माहू, तेला और सफ़ेद मक्खी',
    packs: [
      ['100 ml', 165, 220],
      ['250 ml', 370, 510],
      ['1 L', 1320, 1850],
    ],
    dose: ml(50),
    crops: ['cotton', 'chilli', 'okra', 'rice'],
    look: { shape: 'bottle', motif: 'fly' },
  },
  {
    code: '24D',
    brand: 'fasalDhal',
    label: ['2,4-D amine salt | 2,4-D अमाइन सॉल्ट', '58% SL', 'herbicide', 'yellow'],
    controls: 'Bathua and broad-leaved weeds | बथुआ और चौड़ी पत्ती के खरपतवार',
    packs: [
      ['500 ml', 210, 270],
      ['1 L', 390, 510],
    ],
    dose: ml(400),
    crops: ['wheat', 'maize', 'sorghum'],
    look: { shape: 'bottle', motif: 'sprig', colour: '#B8600B' },
  },
  {
    code: 'NEEMOIL',
    brand: 'jeevMitti',
    label: ['Neem oil (azadirachtin) | नीम तेल (एज़ाडिरेक्टिन)', '0.15% EC', 'insecticide', 'green'],
    controls: 'Whitefly and young caterpillars | सफ़ेद मक्खी और छोटी इल्ली',
    packs: [
      ['1 L', 430, 600],
      ['5 L', 1890, 2700],
    ],
    dose: ml(1000),
    crops: ['cotton', 'rice'],
    look: { shape: 'can', motif: 'sprig', colour: '#37782A' },
  },
  {
    code: 'MANCOZEB',
    brand: 'feldwacht',
    label: ['Mancozeb | मैंकोज़ेब', '75% WP', 'fungicide', 'green'],
    controls: 'Early and late blight | अगेती और पछेती झुलसा',
    packs: [
      ['500 g', 260, 330],
      ['1 kg', 480, 620],
    ],
    dose: grams(700),
    crops: ['potato', 'tomato', 'wheat'],
    look: { shape: 'packet', motif: 'shield' },
  },
  {
    code: 'CLODINAFOP',
    brand: 'feldwacht',
    label: ['Clodinafop-propargyl | क्लोडिनाफ़ॉप-प्रोपार्जिल', '15% WP', 'herbicide', 'blue'],
    controls: 'Canary grass (gulli danda) | गुल्ली डंडा (मंडूसी)',
    packs: [['160 g', 340, 450]],
    dose: grams(160),
    crops: ['wheat'],
    look: { shape: 'packet', motif: 'grass', colour: '#0C7470' },
  },
  {
    code: 'PROPICONAZOLE',
    brand: 'feldwacht',
    label: ['Propiconazole | प्रोपिकोनाज़ोल', '25% EC', 'fungicide', 'blue'],
    controls: 'Rusts and Karnal bunt | रतुआ और करनाल बंट',
    packs: [
      ['250 ml', 330, 420],
      ['500 ml', 620, 800],
    ],
    dose: ml(200),
    crops: ['wheat', 'rice', 'groundnut'],
    look: { shape: 'bottle', motif: 'wheat' },
  },
  {
    code: 'EMAMECTIN',
    brand: 'fasalDhal',
    label: ['Emamectin benzoate | इमामेक्टिन बेंज़ोएट', '5% SG', 'insecticide', 'blue'],
    controls: 'Pod and fruit borers | फली और फल छेदक इल्ली',
    packs: [['100 g', 290, 410]],
    dose: grams(88),
    crops: ['chickpea', 'pigeon_pea', 'okra', 'cotton'],
    look: { shape: 'jar', motif: 'caterpillar', colour: '#8E2466' },
  },
  {
    code: 'CTPR',
    brand: 'feldwacht',
    label: ['Chlorantraniliprole | क्लोरेंट्रानिलिप्रोल', '18.5% SC', 'insecticide', 'green'],
    controls: 'Stem borer and leaf folder | तना छेदक और पत्ता लपेटक',
    packs: [['60 ml', 780, 980, 3]],
    dose: ml(60),
    crops: ['rice', 'soybean', 'tomato'],
    look: { shape: 'bottle', motif: 'caterpillar', colour: '#14689E' },
  },
  {
    code: 'THIAMETHOXAM',
    brand: 'fasalDhal',
    label: ['Thiamethoxam | थायामेथोक्साम', '25% WG', 'insecticide', 'blue'],
    controls: 'Hoppers, aphids and thrips | फुदका, माहू और थ्रिप्स',
    packs: [['100 g', 180, 260]],
    dose: grams(40),
    crops: ['rice', 'cotton', 'okra'],
    look: { shape: 'packet', motif: 'fly' },
  },
  {
    code: 'PENDIMETHALIN',
    brand: 'fasalDhal',
    label: ['Pendimethalin | पेंडीमेथालिन', '30% EC', 'herbicide', 'blue'],
    controls: 'Grassy weeds, before they sprout | उगने से पहले घास वाले खरपतवार',
    packs: [
      ['1 L', 490, 640],
      ['5 L', 2280, 3000],
    ],
    dose: ml(1300),
    crops: ['wheat', 'soybean', 'cotton'],
    look: { shape: 'can', motif: 'grass', colour: '#8F6B00' },
  },
  {
    code: 'TRICHODERMA',
    brand: 'jeevMitti',
    label: ['Trichoderma viride | ट्राइकोडर्मा विरिडी', '1% WP', 'fungicide', 'green'],
    controls: 'Wilt and root rot | उकठा और जड़ सड़न',
    packs: [['1 kg', 190, 280]],
    dose: grams(1000),
    crops: ['chickpea', 'pigeon_pea', 'chilli'],
    look: { shape: 'packet', motif: 'microbe' },
  },
  {
    code: 'COPPER',
    brand: 'feldwacht',
    label: ['Copper oxychloride | कॉपर ऑक्सीक्लोराइड', '50% WP', 'fungicide', 'blue'],
    controls: 'Leaf spot and downy mildew | पत्ती धब्बा और डाउनी मिल्ड्यू',
    packs: [['500 g', 395, 480]],
    dose: grams(1000),
    crops: ['grapes', 'potato', 'banana'],
    look: { shape: 'jar', motif: 'shield', colour: '#0A7C92' },
  },
  {
    code: 'LAMBDA',
    brand: 'fasalDhal',
    label: ['Lambda-cyhalothrin | लैम्ब्डा-साइहैलोथ्रिन', '5% EC', 'insecticide', 'yellow'],
    controls: 'Hispa beetle and bollworm | हिस्पा भृंग और सुंडी',
    packs: [['250 ml', 175, 240]],
    dose: ml(120),
    crops: ['rice', 'cotton'],
    look: { shape: 'bottle', motif: 'beetle', colour: '#5A3A99' },
  },
];

export const pesticides = listed.map(({ label, controls, look, ...rest }): Item => {
  const [ingredient, strength, kind, toxicity] = label;
  const { en, hi } = bilingual(ingredient);
  const pests = bilingual(controls);
  return {
    ...rest,
    category: 'pesticides',
    name: `${en} ${strength} ${kind} | ${hi} ${strength} ${kinds[kind]}`,
    about: `Controls ${pests.en.replace(/^./, (first) => first.toLowerCase())}. Read the leaflet first, wear gloves and a mask, and keep it away from children and animals. | ${pests.hi} की रोकथाम के लिए। पहले पर्चा पढ़ें, दस्ताने और मास्क पहनें, और बच्चों व पशुओं से दूर रखें।`,
    ingredient: `${en} ${strength} | ${hi} ${strength}`,
    toxicity,
    tax: ['3808', 18],
    specs: [
      ['Controls | किस पर असर', controls],
      ['Formulation | फ़ॉर्मूलेशन', strength],
      ['Shelf life | कब तक चलेगा', '2 years from packing | पैकिंग से 2 साल'],
    ],
    look: { ...look, title: en.replace(/ \(.*/, ''), subtitle: `${kinds[kind]} · ${strength}` },
  };
});
