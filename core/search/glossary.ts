import { type Crop, cropLabels } from '../values/farming';
import { keysOf } from '../values/vocabulary';

/** Other names of a crop, besides its two labels. */
const cropNames: Partial<Record<Crop, string>> = {
  rice: 'paddy, चावल',
  maize: 'corn, मकई, भुट्टा',
  sorghum: 'jowar',
  chickpea: 'chick pea, bengal gram',
  pigeon_pea: 'तुअर, तूर, red gram',
  moong: 'green gram',
  soybean: 'soya',
  groundnut: 'peanut, ground nut',
  cotton: 'नरमा',
  sugarcane: 'sugar cane, गन्ने, ईख',
  onion: 'कांदा',
  chilli: 'मिर्ची',
  brinjal: 'eggplant',
  okra: 'lady finger, ladies finger, bhendi',
  cauliflower: 'फूल गोभी',
  cabbage: 'पत्ता गोभी, बंद गोभी',
  cucumber: 'खीरे',
  watermelon: 'water melon',
  banana: 'केले',
};

/**
 * Words that mean the same but sound different. Spellings and English words in Devanagari do not
 * belong here, since sound matching finds them. After `>` come narrower words, which the others
 * find but which do not find the others: a fungicide is a pesticide, but is no insecticide.
 */
const otherMeanings = [
  'seed, बीज',
  'fertilizer, fertiliser, खाद, उर्वरक > manure, compost',
  'pesticide, दवा, दवाई, कीटनाशक > insecticide, fungicide, herbicide, weedicide',
  'insecticide, कीटनाशी',
  'fungicide, फफूंदनाशक, फफूंदनाशी, कवकनाशी',
  'herbicide, weedicide, खरपतवारनाशक, खरपतवारनाशी',
  'insect, कीट, कीड़ा, कीड़े > insecticide',
  'fungus, फफूंद > fungicide, फफूंदनाशक',
  'weed, खरपतवार > herbicide, weedicide, खरपतवारनाशक',
  'termite, दीमक',
  'caterpillar, इल्ली, सुंडी',
  'rat, चूहा, चूहे',
  'machine, machinery, मशीन, यंत्र',
  'tool, औज़ार',
  'plough, plow, हल',
  'sickle, दरांती, हंसिया',
  'spade, फावड़ा',
  'hoe, कुदाल',
  'spray, छिड़काव > sprayer',
  'irrigation, सिंचाई',
  'tarpaulin, तिरपाल',
  'organic, जैविक',
  'vermicompost, केंचुआ खाद',
  'sulphur, गंधक',
  'zinc, जस्ता',
  'soil, मिट्टी',
  'oil, तेल',
  'fodder, चारा',
  'plant, पौधा, पौधे > sapling, seedling',
  'vegetable, सब्ज़ी',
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

const list = (names = ''): string[] => names.split(',').filter(Boolean);

export const glossary: GlossaryEntry[] = [
  ...keysOf(cropLabels).map((crop) => ({
    names: [cropLabels[crop].en, cropLabels[crop].hi, ...list(cropNames[crop])],
    narrower: [],
    crop,
  })),
  ...otherMeanings.map((line) => {
    const [names, narrower] = line.split('>');
    return { names: list(names), narrower: list(narrower) };
  }),
];

/** Words that join or ask, and name nothing. They are spelt as `wordsOf` folds them. */
export const fillers = new Set(
  `ka ke ki ko me mein se aur liye lie wala wale wali vala vale vali hai chahiye
   का के की को में मे से और लिए लिये वाला वाले वाली है चाहिए चाहिये
   an and for in of the to with buy price`.split(/\s+/),
);
