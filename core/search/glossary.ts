import { type Crop, cropLabels } from '../values/farming';
import { keysOf } from '../values/vocabulary';

/** Other names of a crop, besides its two labels. */
const cropNames: Partial<Record<Crop, string>> = {
  wheat: 'कनक',
  rice: 'paddy, चावल',
  maize: 'corn, मकई, भुट्टा',
  sorghum: 'jowar',
  chickpea: 'chick pea, bengal gram',
  pigeon_pea: 'तुअर, तूर, red gram',
  moong: 'green gram',
  mustard: 'राई',
  soybean: 'soya',
  groundnut: 'peanut, ground nut',
  cotton: 'नरमा',
  sugarcane: 'sugar cane, ईख',
  onion: 'कांदा',
  chilli: 'मिर्ची',
  brinjal: 'eggplant',
  okra: 'lady finger, ladies finger, bhendi',
  cauliflower: 'फूल गोभी',
  cabbage: 'पत्ता गोभी, बंद गोभी',
  watermelon: 'water melon',
};

/**
 * Words that mean the same but sound different. Spellings and English words in Devanagari do not
 * belong here, since sound matching finds them. After `>` come narrower words, which the others
 * find but which do not find the others: a fungicide is a pesticide, but is no insecticide.
 */
const otherMeanings = [
  'seed, बीज',
  'hybrid, संकर, हाइब्रिड > F1',
  'fertilizer, fertiliser, खाद, उर्वरक > manure, compost',
  'pesticide, दवा, दवाई, कीटनाशक > insecticide, fungicide, herbicide, weedicide',
  'killer, नाशक > pesticide',
  'insecticide, कीटनाशी',
  'fungicide, फफूंदनाशक, फफूंदनाशी, कवकनाशी',
  'herbicide, weedicide, खरपतवारनाशक, खरपतवारनाशी',
  'insect, कीट, कीड़ा > insecticide',
  'fungus, फफूंद, फफूंदी > fungicide, फफूंदनाशक',
  'disease, रोग, बीमारी > fungicide, bactericide, फफूंदनाशक',
  'weed, खरपतवार > herbicide, weedicide, खरपतवारनाशक',
  'grass, घास > herbicide, weedicide, brush cutter',
  'termite, दीमक',
  'caterpillar, इल्ली, सुंडी > bollworm, armyworm',
  'aphid, माहू, चेपा, मोयला',
  'whitefly, white fly, सफ़ेद मक्खी',
  'hopper, फुदका',
  'borer, छेदक',
  'stem, तना',
  'rust, रतुआ, गेरुआ',
  'wilt, उकठा',
  'phalaris, मंडूसी',
  'rat, चूहा',
  'machine, machinery, मशीन, यंत्र',
  'tool, औज़ार',
  'plough, plow, हल',
  'sickle, दरांती, हंसिया',
  'spade, फावड़ा',
  'hoe, कुदाल',
  'axe, कुल्हाड़ी',
  'cutter, काटने, कटाई',
  'chaff, कुट्टी, टोका',
  'spray, छिड़काव, छिड़कने > sprayer',
  'दवा टंकी, दवाई टंकी, dawai tanki, दवा मशीन, दवाई मशीन, dawai machine > sprayer',
  'water, पानी',
  'irrigation, सिंचाई',
  'tarpaulin, तिरपाल',
  'organic, जैविक > bio, manure, compost, vermicompost',
  'cow dung, गोबर',
  'vermicompost, केंचुआ खाद',
  'sulphur, गंधक',
  'zinc, जस्ता',
  'soil, मिट्टी',
  'oil, तेल',
  'fodder, चारा',
  'plant, पौधा > sapling, seedling',
  `vegetable, सब्ज़ी > tomato, onion, chilli, brinjal, okra, cauliflower, cabbage, cucumber, carrot,
    pea, gourd, capsicum, pumpkin, radish, spinach`,
  'flower, फूल',
  'fruit, फल',
  'गोभी, gobi > cauliflower, cabbage, फूलगोभी, पत्तागोभी',
  'bitter gourd, करेला',
  'bottle gourd, लौकी, घीया',
  'तोरई, तुरई > ridge gourd, sponge gourd',
  'capsicum, शिमला मिर्च',
  'pumpkin, कद्दू',
  'radish, मूली',
  'spinach, पालक',
  'coriander, धनिया',
  'fenugreek, मेथी',
  'cumin, जीरा',
  'ginger, अदरक',
  'turmeric, हल्दी',
  'sesame, तिल',
  'black gram, उड़द, urad',
  'cowpea, लोबिया',
  'beet root, चुकंदर',
  'turnip, शलजम',
  'musk melon, खरबूजा',
  'papaya, पपीता',
  'guava, अमरूद',
  'lemon, नींबू',
  'coconut, नारियल',
  'marigold, गेंदा',
  'rose, गुलाब',
];

interface GlossaryEntry {
  names: string[];
  narrower: string[];
  crop?: Crop;
}

/** Hindi bends a last ा before का or की, and in the plural: गन्ना, but गन्ने की खाद. */
const withBentForm = (name: string): string[] => [...new Set([name, name.replace(/ा$/, 'े')])];

const list = (names = ''): string[] =>
  names
    .split(',')
    .filter(Boolean)
    .flatMap((name) => withBentForm(name.trim()));

export const glossary: GlossaryEntry[] = [
  ...keysOf(cropLabels).map((crop) => ({
    names: [cropLabels[crop].en, cropLabels[crop].hi, cropNames[crop]].flatMap(list),
    narrower: [],
    crop,
  })),
  ...otherMeanings.map((line) => {
    const [names, narrower] = line.split('>');
    return { names: list(names), narrower: list(narrower) };
  }),
];
