import type { Motif } from '../art/motifs';
import { bilingual, type Item, type Text } from './item';

interface Plantlet extends Pick<Item, 'brand' | 'about' | 'packs' | 'crops' | 'soils'> {
  plant: [name: Text, variety: string, motif: Motif];
  colour?: string;
  months: string;
  spacing: string;
}

const listed: Plantlet[] = [
  {
    plant: ['Banana | केला', 'Grand Naine', 'banana'],
    brand: 'haritKyari',
    about:
      'Even plants that bear bunches of 25 to 30 kg together. | एक जैसे पौधे, जिनमें 25 से 30 किलो की घौद एक साथ आती है।',
    packs: [['100 plants', 1800, 2200]],
    months: '11–12',
    spacing: '1.8 × 1.5 m',
    crops: ['banana'],
    soils: ['alluvial', 'black'],
  },
  {
    plant: ['Pomegranate | अनार', 'Bhagwa', 'pomegranate'],
    brand: 'haritKyari',
    colour: '#B0283C',
    about:
      'Glossy red fruit with soft seeds, from blight-free mother plants. | चमकदार लाल फल और नरम दाने। रोग-मुक्त पौधों से तैयार।',
    packs: [['50 plants', 1900, 2300]],
    months: '24–30',
    spacing: '4.5 × 3 m',
    crops: ['pomegranate'],
    soils: ['black', 'red', 'sandy'],
  },
  {
    plant: ['Sugarcane | गन्ना', 'Co 15023', 'sugarcane'],
    brand: 'sonbali',
    about:
      'Clean plants for raising your own seed cane. | अपना बीज गन्ना तैयार करने के लिए रोग-मुक्त पौधे।',
    packs: [['100 plants', 850, 1000]],
    months: '10–11',
    spacing: '120 × 45 cm',
    crops: ['sugarcane'],
    soils: ['alluvial', 'clay'],
  },
  {
    plant: ['Potato | आलू', 'Kufri Jyoti', 'potato'],
    brand: 'veldhoek',
    about:
      'Virus-tested plants for growing seed tubers under a net. | जाली में बीज आलू उगाने के लिए वायरस की जाँच किए हुए पौधे।',
    packs: [['100 plants', 950, 1200]],
    months: '3–4',
    spacing: '30 × 15 cm',
    crops: ['potato'],
    soils: ['alluvial', 'sandy'],
  },
  {
    plant: ['Strawberry | स्ट्रॉबेरी', 'Camarosa', 'strawberry'],
    brand: 'veldhoek',
    colour: '#B72D68',
    about: 'Large, firm berries through the winter. | पूरी सर्दी बड़े और सख्त फल।',
    packs: [['50 plants', 750, 900]],
    months: '3–4',
    spacing: '30 × 30 cm',
    soils: ['sandy', 'red'],
  },
  {
    plant: ['Pineapple | अनानास', 'Kew', 'pineapple'],
    brand: 'midoriha',
    about:
      'Juicy fruit of about 2 kg, on leaves with few spines. | करीब 2 किलो के रसीले फल, पत्तों में काँटे कम।',
    packs: [['50 plants', 1100, 1350]],
    months: '18–20',
    spacing: '60 × 30 cm',
    soils: ['laterite', 'red'],
  },
];

export const tissueCulture = listed.map(({ plant, colour, months, spacing, ...rest }): Item => {
  const [name, variety, motif] = plant;
  const { en, hi } = bilingual(name);
  return {
    ...rest,
    code: `TC-${en.toUpperCase()}`,
    category: 'tissue_culture',
    name: `${en} plants ${variety} | ${hi} पौध ${variety}`,
    tax: ['0602', 0],
    specs: [
      ['Variety | किस्म', variety],
      ['First harvest | पहली फ़सल', `${months} months | ${months} महीने`],
      ['Spacing | दूरी', spacing],
    ],
    look: { shape: 'tray', motif, title: en.toUpperCase(), subtitle: `${hi} · ${variety}`, colour },
  };
});
