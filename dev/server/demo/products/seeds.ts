import { grams, type Item, kg } from './item';
import { type Seed, seedItem } from './seedItem';

const varieties: Seed[] = [
  {
    crop: 'wheat',
    variety: 'HD 2967',
    brand: 'sonbali',
    about:
      'Bold amber grain for timely sowing in irrigated fields. Makes soft rotis. | सिंचित खेत में समय पर बुवाई के लिए। दाना मोटा और रोटी नरम।',
    packs: [
      ['10 kg', 520, 600],
      ['20 kg', 990, 1150],
      ['40 kg', 1880, 2200],
    ],
    growing: ['rabi', '140–150', kg(40), ['alluvial', 'clay']],
  },
  {
    crop: 'wheat',
    variety: 'DBW 187',
    brand: 'haritKyari',
    about:
      'A high-yielding wheat that stands up well to yellow rust. | ज़्यादा उपज वाली किस्म, जिसमें पीला रतुआ कम लगता है।',
    packs: [
      ['20 kg', 1080, 1250],
      ['40 kg', 2050, 2400],
    ],
    growing: ['rabi', '120–145', kg(40), ['alluvial']],
  },
  {
    crop: 'rice',
    variety: 'Basmati 1509',
    brand: 'sonbali',
    colour: '#1F6F8B',
    about:
      'An early basmati with long grain. Frees the field in time for wheat. | लंबे दाने वाली अगेती बासमती। गेहूँ के लिए खेत समय पर खाली होता है।',
    packs: [
      ['5 kg', 560, 650],
      ['10 kg', 1050, 1280],
    ],
    growing: ['kharif', '115–120', kg(6), ['alluvial', 'clay']],
  },
  {
    crop: 'maize',
    variety: 'SB 909 F1',
    brand: 'sonbali',
    colour: '#1E7B4B',
    about:
      'Cobs fill to the tip, and the plant stays green for fodder. | भुट्टा ऊपर तक भरता है और पौधा चारे के लिए हरा रहता है।',
    packs: [['4 kg', 1180, 1400]],
    growing: ['kharif', '105–115', kg(8), ['alluvial', 'red']],
  },
  {
    crop: 'mustard',
    variety: 'RH 749',
    brand: 'sonbali',
    colour: '#33691E',
    about: 'Long pods and bold seed with about 39% oil. | लंबी फली, मोटा दाना और करीब 39% तेल।',
    packs: [
      ['500 g', 190, 230],
      ['1 kg', 350, 440],
    ],
    growing: ['autumn', '145–150', kg(1.5), ['alluvial', 'sandy']],
  },
  {
    crop: 'millet',
    variety: 'HHB 67',
    brand: 'sonbali',
    colour: '#8A4B24',
    about:
      'A very early bajra for light soil and little rain. | हल्की मिट्टी और कम बारिश में जल्दी पकने वाला बाजरा।',
    packs: [['1.5 kg', 390, 450]],
    growing: ['kharif', '62–65', kg(1.5), ['sandy', 'red']],
  },
  {
    crop: 'chickpea',
    variety: 'JG 14',
    brand: 'haritKyari',
    colour: '#9C3D54',
    about:
      'A desi gram that bears heat, so it suits late sowing. | गर्मी सहने वाला देसी चना, पछेती बुवाई के लिए अच्छा।',
    packs: [
      ['10 kg', 1150, 1300],
      ['30 kg', 3300, 3850],
    ],
    growing: ['rabi', '100–110', kg(30), ['black', 'alluvial']],
  },
  {
    crop: 'moong',
    variety: 'IPM 205-7',
    brand: 'haritKyari',
    about:
      'Ripens all at once, in the gap between wheat and paddy. | गेहूँ और धान के बीच के समय में एक साथ पक जाती है।',
    packs: [['5 kg', 780, 900]],
    growing: ['summer', '52–56', kg(10), ['alluvial', 'sandy']],
  },
  {
    crop: 'soybean',
    variety: 'JS 20-34',
    brand: 'sonbali',
    colour: '#5B4A9E',
    about:
      'An early soybean that does well when the rains end soon. | अगेती किस्म, जो बारिश जल्दी रुकने पर भी अच्छी उपज देती है।',
    packs: [['30 kg', 2850, 3300]],
    growing: ['kharif', '86–88', kg(30), ['black']],
  },
  {
    crop: 'groundnut',
    variety: 'GG 20',
    brand: 'sonbali',
    colour: '#B3432B',
    about:
      'Semi-spreading plants with large kernels rich in oil. | कम फैलने वाले पौधे और तेल से भरे बड़े दाने।',
    packs: [['20 kg', 2600, 2950, 4]],
    growing: ['kharif', '115–120', kg(48), ['sandy', 'red']],
  },
  {
    crop: 'cotton',
    variety: 'HK 651 F1',
    brand: 'haritKyari',
    colour: '#1C5FA8',
    about:
      'Big bolls that open fully and are easy to pick. | बड़े टिंडे, जो पूरे खिलते हैं और आसानी से चुने जाते हैं।',
    packs: [['450 g', 820, 900]],
    growing: ['kharif', '160–170', grams(900), ['black']],
  },
  {
    crop: 'tomato',
    variety: 'Lalima F1',
    brand: 'haritKyari',
    colour: '#1B7A43',
    about:
      'Firm, round fruit of about 90 g that travels well to the mandi. | करीब 90 ग्राम के सख्त, गोल फल, जो मंडी तक खराब नहीं होते।',
    packs: [['10 g', 150, 180, 5000]],
    growing: ['autumn', '65–70', grams(60), ['alluvial', 'red', 'black']],
  },
  {
    crop: 'chilli',
    variety: 'Tejal F1',
    brand: 'midoriha',
    colour: '#B3261E',
    about: 'Hot, glossy pods to sell green or dry red. | तीखी, चमकदार मिर्च। हरी बेचें या सुखाकर लाल।',
    packs: [['10 g', 480, 590]],
    growing: ['kharif', '70–75', grams(80), ['black', 'red']],
  },
  {
    crop: 'brinjal',
    variety: 'Jamuni F1',
    brand: 'haritKyari',
    colour: '#6A3596',
    about: 'Shiny purple fruit with few seeds and no thorns. | चमकदार बैंगनी फल, बीज कम और काँटे नहीं।',
    packs: [['10 g', 165, 210]],
    growing: ['kharif', '60–65', grams(80), ['alluvial', 'clay']],
  },
  {
    crop: 'onion',
    variety: 'Amber Globe',
    brand: 'veldhoek',
    colour: '#A23B62',
    about:
      'Even, tight-skinned bulbs that keep for four months. | एक जैसी, कसे छिलके वाली गाँठें, जो चार महीने टिकती हैं।',
    packs: [
      ['500 g', 950, 1150],
      ['1 kg', 1800, 2250],
    ],
    growing: ['rabi', '120–130', kg(3.5), ['alluvial', 'black']],
  },
  {
    crop: 'okra',
    variety: 'Komal F1',
    brand: 'haritKyari',
    colour: '#C25A12',
    about:
      'Tender, dark green pods. Tolerates yellow vein mosaic. | मुलायम, गहरी हरी भिंडी। पीला मोज़ेक रोग कम लगता है।',
    packs: [['250 g', 620, 750]],
    growing: ['summer', '45–50', kg(3), ['alluvial', 'black']],
  },
  {
    crop: 'cauliflower',
    variety: 'Yuki F1',
    brand: 'midoriha',
    about:
      'Its leaves wrap the curd and keep it white and tight. | पत्ते फूल को ढके रखते हैं, जिससे वह सफ़ेद और ठोस रहता है।',
    packs: [['10 g', 540, 640]],
    growing: ['autumn', '70–75', grams(150), ['alluvial', 'clay']],
  },
  {
    crop: 'cabbage',
    variety: 'Rondo F1',
    brand: 'veldhoek',
    about:
      'Solid heads that stand in the field without splitting. | ठोस गोभी, जो खेत में देर तक रहने पर भी नहीं फटती।',
    packs: [['10 g', 290, 350]],
    growing: ['autumn', '65–75', grams(150), ['alluvial', 'clay']],
  },
  {
    crop: 'cucumber',
    variety: 'Sheetal F1',
    brand: 'midoriha',
    colour: '#2A7D2E',
    about: 'Crisp, straight fruit with no bitterness. | कुरकुरा, सीधा खीरा, जिसमें कड़वापन नहीं।',
    packs: [['25 g', 410, 480]],
    growing: ['summer', '40–45', grams(350), ['sandy', 'alluvial']],
  },
  {
    crop: 'carrot',
    variety: 'Nantes',
    brand: 'veldhoek',
    colour: '#C8570F',
    about:
      'Sweet, smooth orange roots with a small core. | मीठी, चिकनी नारंगी गाजर, बीच का हिस्सा पतला।',
    packs: [['250 g', 380, 450]],
    growing: ['autumn', '90–100', kg(2), ['sandy', 'alluvial']],
  },
  {
    crop: 'watermelon',
    variety: 'Madhuras F1',
    brand: 'midoriha',
    colour: '#C2274B',
    about:
      'Sweet, deep red fruit of 3 to 4 kg with a tough rind. | 3 से 4 किलो के मीठे, गहरे लाल फल और मज़बूत छिलका।',
    packs: [['50 g', 890, 1050, 0]],
    growing: ['summer', '70–75', grams(350), ['sandy']],
  },
  {
    crop: 'pea',
    variety: 'Mithas 10',
    brand: 'haritKyari',
    colour: '#0F766E',
    about: 'Long pods with nine or ten sweet peas in each. | लंबी फली, हर फली में नौ-दस मीठे दाने।',
    packs: [
      ['1 kg', 240, 290],
      ['5 kg', 1120, 1400],
    ],
    growing: ['rabi', '70–80', kg(35), ['alluvial']],
  },
];

const withoutHindi: Item = {
  code: 'WHEAT-HI8759',
  category: 'seeds',
  brand: 'sonbali',
  name: 'Durum wheat seed HI 8759',
  about: 'Hard, golden grain for dalia, suji and pasta.',
  packs: [['20 kg', 1240, 1400]],
  specs: [
    ['Variety', 'HI 8759'],
    ['Sowing time', 'November'],
    ['Ready in', '115–120 days'],
  ],
  tax: ['100111', 0],
  crops: ['wheat'],
  soils: ['black'],
  dose: kg(48),
  look: {
    shape: 'sack',
    motif: 'wheat',
    title: 'DURUM WHEAT',
    subtitle: 'HI 8759',
    colour: '#7A2E2E',
  },
};

export const seeds = [...varieties.map(seedItem), withoutHindi];
