import { keyIn, type Vocabulary } from './vocabulary';

export const cropLabels = {
  wheat: { en: 'Wheat', hi: 'गेहूँ' },
  rice: { en: 'Rice', hi: 'धान' },
  maize: { en: 'Maize', hi: 'मक्का' },
  millet: { en: 'Millet', hi: 'बाजरा' },
  sorghum: { en: 'Sorghum', hi: 'ज्वार' },
  barley: { en: 'Barley', hi: 'जौ' },
  chickpea: { en: 'Chickpea', hi: 'चना' },
  pigeon_pea: { en: 'Pigeon pea', hi: 'अरहर' },
  moong: { en: 'Moong', hi: 'मूँग' },
  lentil: { en: 'Lentil', hi: 'मसूर' },
  pea: { en: 'Pea', hi: 'मटर' },
  mustard: { en: 'Mustard', hi: 'सरसों' },
  soybean: { en: 'Soybean', hi: 'सोयाबीन' },
  groundnut: { en: 'Groundnut', hi: 'मूँगफली' },
  sunflower: { en: 'Sunflower', hi: 'सूरजमुखी' },
  cotton: { en: 'Cotton', hi: 'कपास' },
  sugarcane: { en: 'Sugarcane', hi: 'गन्ना' },
  potato: { en: 'Potato', hi: 'आलू' },
  onion: { en: 'Onion', hi: 'प्याज़' },
  garlic: { en: 'Garlic', hi: 'लहसुन' },
  tomato: { en: 'Tomato', hi: 'टमाटर' },
  chilli: { en: 'Chilli', hi: 'मिर्च' },
  brinjal: { en: 'Brinjal', hi: 'बैंगन' },
  okra: { en: 'Okra', hi: 'भिंडी' },
  cauliflower: { en: 'Cauliflower', hi: 'फूलगोभी' },
  cabbage: { en: 'Cabbage', hi: 'पत्तागोभी' },
  cucumber: { en: 'Cucumber', hi: 'खीरा' },
  carrot: { en: 'Carrot', hi: 'गाजर' },
  watermelon: { en: 'Watermelon', hi: 'तरबूज़' },
  banana: { en: 'Banana', hi: 'केला' },
  mango: { en: 'Mango', hi: 'आम' },
  grapes: { en: 'Grapes', hi: 'अंगूर' },
  pomegranate: { en: 'Pomegranate', hi: 'अनार' },
} satisfies Vocabulary;
export const Crop = keyIn(cropLabels);
export type Crop = keyof typeof cropLabels;

export const soilLabels = {
  alluvial: { en: 'Alluvial', hi: 'दोमट (जलोढ़)' },
  black: { en: 'Black', hi: 'काली' },
  red: { en: 'Red', hi: 'लाल' },
  laterite: { en: 'Laterite', hi: 'लैटेराइट' },
  sandy: { en: 'Sandy', hi: 'रेतीली' },
  clay: { en: 'Clay', hi: 'चिकनी' },
  other: { en: 'Other', hi: 'अन्य' },
} satisfies Vocabulary;
export const Soil = keyIn(soilLabels);
export type Soil = keyof typeof soilLabels;
