import { type Fertilizer, fertilizerItem } from './fertilizerItem';
import { grams, kg, ml } from './item';

const listed: Fertilizer[] = [
  {
    code: 'UREA',
    brand: 'bhoomiBal',
    name: 'Neem-coated urea | नीम कोटेड यूरिया',
    about:
      'Slow-release nitrogen for top dressing. Give it in two or three splits. | धीरे घुलने वाला नाइट्रोजन। खड़ी फ़सल में दो-तीन बार में डालें।',
    packs: [['45 kg', 266, 266, 900]],
    label: ['N 46%', 'top', '310210', kg(90)],
    suits: [
      ['wheat', 'rice', 'maize', 'sugarcane'],
      ['alluvial', 'black', 'red', 'clay'],
    ],
    look: { shape: 'sack', motif: 'wheat', title: 'UREA', subtitle: 'यूरिया · 46% N' },
  },
  {
    code: 'DAP',
    brand: 'bhoomiBal',
    name: 'DAP 18:46:0 | डीएपी 18:46:0',
    about:
      'Phosphorus at sowing, for strong roots and even tillering. | बुवाई के समय फ़ॉस्फ़ोरस, जिससे जड़ें मज़बूत हों और कल्ले बराबर निकलें।',
    packs: [['50 kg', 1350, 1350, 600]],
    label: ['N 18%, P 46%', 'basal', '310530', kg(50)],
    suits: [
      ['wheat', 'rice', 'mustard', 'potato', 'chickpea'],
      ['alluvial', 'black', 'red'],
    ],
    look: {
      shape: 'sack',
      motif: 'seedling',
      title: 'DAP',
      subtitle: 'डीएपी · 18:46:0',
      colour: '#233F87',
    },
  },
  {
    code: 'NPK19',
    brand: 'talmira',
    name: 'NPK 19:19:19 water-soluble fertilizer | एनपीके 19:19:19 घुलनशील खाद',
    about:
      'A balanced feed for early growth that dissolves fully. | शुरुआती बढ़वार के लिए संतुलित खाद, जो पानी में पूरी घुल जाती है।',
    packs: [
      ['1 kg', 175, 240],
      ['5 kg', 790, 1100],
      ['25 kg', 3600, 4800],
    ],
    label: ['N 19%, P 19%, K 19%', 'spray', '310520', kg(2)],
    suits: [
      ['wheat', 'tomato', 'chilli', 'cotton'],
      ['alluvial', 'black', 'red', 'sandy'],
    ],
    look: { shape: 'packet', motif: 'drop', title: 'NPK 19:19:19', subtitle: 'घुलनशील खाद' },
  },
  {
    code: 'VERMI',
    brand: 'jeevMitti',
    name: 'Vermicompost | केंचुआ खाद (वर्मी कम्पोस्ट)',
    about:
      'Sieved, odourless compost that helps soil hold water. | छनी हुई, बिना गंध की खाद। मिट्टी में नमी देर तक रहती है।',
    packs: [
      ['5 kg', 110, 160],
      ['25 kg', 380, 520],
      ['50 kg', 680, 950],
    ],
    label: ['Organic carbon 18% | जैविक कार्बन 18%', 'soil', '3101'],
    suits: [
      ['tomato', 'onion', 'potato', 'mango'],
      ['sandy', 'red', 'laterite', 'alluvial'],
    ],
    look: { shape: 'sack', motif: 'worm', title: 'VERMICOMPOST', subtitle: 'केंचुआ खाद' },
  },
  {
    code: 'ZINC',
    brand: 'bhoomiBal',
    name: 'Zinc sulphate 33% | ज़िंक सल्फ़ेट 33%',
    about:
      'Corrects zinc shortage, the cause of khaira in paddy. | ज़िंक की कमी दूर करता है, जिससे धान में खैरा रोग होता है।',
    packs: [
      ['1 kg', 125, 160],
      ['5 kg', 560, 720],
    ],
    label: ['Zn 33%, S 15%', 'basal', '283329', kg(6)],
    suits: [
      ['rice', 'wheat', 'maize'],
      ['alluvial', 'clay'],
    ],
    look: {
      shape: 'packet',
      motif: 'rice',
      title: 'ZINC 33%',
      subtitle: 'ज़िंक सल्फ़ेट',
      colour: '#4F6473',
    },
  },
  {
    code: 'MOP',
    brand: 'bhoomiBal',
    name: 'Muriate of potash (MOP) | पोटाश खाद (एमओपी)',
    about:
      'Fills grain and tubers and helps the crop through dry spells. | दाना और कंद भरता है और फ़सल को सूखा सहने की ताकत देता है।',
    packs: [['50 kg', 1650, 1750]],
    label: ['K 60%', 'basal', '310420', kg(25)],
    suits: [
      ['potato', 'sugarcane', 'banana', 'rice'],
      ['red', 'laterite', 'sandy'],
    ],
    look: {
      shape: 'sack',
      motif: 'potato',
      title: 'POTASH',
      subtitle: 'पोटाश · 60% K',
      colour: '#B5382B',
    },
  },
  {
    code: 'SSP',
    brand: 'bhoomiBal',
    name: 'Single super phosphate (SSP) | सिंगल सुपर फ़ॉस्फ़ेट (एसएसपी)',
    about:
      'Granules with sulphur and calcium, best for oilseeds and pulses. | सल्फ़र और कैल्शियम वाली दानेदार खाद, तिलहन और दलहन के लिए बढ़िया।',
    packs: [['50 kg', 520, 575]],
    label: ['P 16%, S 11%', 'basal', '310319', kg(100)],
    suits: [
      ['mustard', 'groundnut', 'soybean', 'lentil'],
      ['black', 'red', 'alluvial'],
    ],
    look: {
      shape: 'sack',
      motif: 'groundnut',
      title: 'SUPER',
      subtitle: 'एसएसपी · 16% P',
      colour: '#0E7480',
    },
  },
  {
    code: 'NPK12',
    brand: 'bhoomiBal',
    name: 'NPK 12:32:16 fertilizer | एनपीके 12:32:16 खाद',
    about: 'All three main nutrients in each granule. | हर दाने में तीनों मुख्य पोषक तत्व।',
    packs: [['50 kg', 1720, 1850]],
    label: ['N 12%, P 32%, K 16%', 'basal', '310520', kg(75)],
    suits: [
      ['wheat', 'potato', 'soybean'],
      ['alluvial', 'black'],
    ],
    look: {
      shape: 'sack',
      motif: 'maize',
      title: 'NPK 12:32:16',
      subtitle: 'दानेदार खाद',
      colour: '#BC5A0E',
    },
  },
  {
    code: 'MKP',
    brand: 'talmira',
    name: 'NPK 0:52:34 water-soluble fertilizer | एनपीके 0:52:34 घुलनशील खाद',
    about: 'Give it at flowering for a better fruit set. | फूल आने पर दें, फल ज़्यादा टिकते हैं।',
    packs: [['1 kg', 265, 340]],
    label: ['P 52%, K 34%', 'spray', '310560', kg(1)],
    suits: [
      ['grapes', 'pomegranate', 'tomato', 'onion'],
      ['black', 'red'],
    ],
    look: {
      shape: 'packet',
      motif: 'grapes',
      title: 'NPK 0:52:34',
      subtitle: 'घुलनशील खाद',
      colour: '#7B3595',
    },
  },
  {
    code: 'CALCIUM',
    brand: 'talmira',
    name: 'Calcium nitrate | कैल्शियम नाइट्रेट',
    about: 'Firms fruit and prevents blossom-end rot. | फल को सख्त बनाता है और नीचे से सड़ने से बचाता है।',
    packs: [['1 kg', 130, 170]],
    label: ['Ca 18.8%, N 15.5%', 'spray', '310260', kg(5)],
    suits: [
      ['tomato', 'watermelon', 'chilli'],
      ['red', 'laterite', 'sandy'],
    ],
    look: {
      shape: 'packet',
      motif: 'tomato',
      title: 'CALCIUM',
      subtitle: 'कैल्शियम नाइट्रेट',
      colour: '#0C7C72',
    },
  },
  {
    code: 'BORON',
    brand: 'talmira',
    name: 'Boron 20% | बोरॉन 20%',
    about:
      'Less flower drop, cracked fruit and brown curd. | फूल झड़ना, फल फटना और गोभी का भूरापन कम करता है।',
    packs: [['250 g', 145, 190]],
    label: ['B 20%', 'spray', '284020', grams(250)],
    suits: [
      ['cauliflower', 'mustard', 'pomegranate'],
      ['sandy', 'laterite'],
    ],
    look: { shape: 'jar', motif: 'cauliflower', title: 'BORON 20%', subtitle: 'बोरॉन' },
  },
  {
    code: 'SULPHUR',
    brand: 'bhoomiBal',
    name: 'Bentonite sulphur 90% | बेंटोनाइट सल्फ़र 90%',
    about:
      'Raises the oil in mustard and the pungency of onion. | सरसों में तेल और प्याज़ में तीखापन बढ़ाता है।',
    packs: [['5 kg', 420, 540]],
    label: ['S 90%', 'basal', '250300', kg(10)],
    suits: [
      ['mustard', 'onion', 'garlic'],
      ['alluvial', 'sandy'],
    ],
    look: {
      shape: 'sack',
      motif: 'mustard',
      title: 'SULPHUR',
      subtitle: 'सल्फ़र · 90% S',
      colour: '#8F6B00',
    },
  },
  {
    code: 'SEAWEED',
    brand: 'jeevMitti',
    name: 'Seaweed extract tonic | समुद्री शैवाल टॉनिक',
    about:
      'Helps plants recover from heat, cold and transplanting. | गर्मी, ठंड और रोपाई के झटके से पौधों को उबारता है।',
    packs: [
      ['500 ml', 290, 390],
      ['1 L', 520, 720],
    ],
    label: ['Seaweed 28% | शैवाल 28%', 'spray', '3101', ml(500)],
    suits: [
      ['wheat', 'rice', 'chilli', 'okra'],
      ['alluvial', 'black', 'red'],
    ],
    look: {
      shape: 'bottle',
      motif: 'sprig',
      title: 'SEAWEED',
      subtitle: 'शैवाल टॉनिक',
      colour: '#0F6E5C',
    },
  },
  {
    code: 'HUMIC',
    brand: 'jeevMitti',
    name: 'Humic acid 12% | ह्यूमिक एसिड 12%',
    about:
      'More white roots, so the crop takes up more of its feed. | सफ़ेद जड़ें बढ़ाता है, जिससे फ़सल खाद अच्छी तरह लेती है।',
    packs: [['5 L', 1250, 1700]],
    label: ['Humic acid 12% | ह्यूमिक एसिड 12%', 'spray', '3101', ml(1000)],
    suits: [
      ['sugarcane', 'banana', 'cotton'],
      ['sandy', 'red', 'black'],
    ],
    look: { shape: 'can', motif: 'seedling', title: 'HUMIC ACID', subtitle: 'ह्यूमिक एसिड' },
  },
  {
    code: 'NEEMCAKE',
    brand: 'jeevMitti',
    name: 'Neem cake manure | नीम खली खाद',
    about:
      'Cold-pressed cake that feeds the soil slowly. | कोल्हू की खली, जो मिट्टी को धीरे-धीरे पोषण देती है।',
    packs: [['25 kg', 850, 1050, 7]],
    label: ['N 4%, P 1%, K 1.5%', 'soil', '3101', kg(100)],
    suits: [
      ['brinjal', 'banana', 'mango'],
      ['red', 'sandy'],
    ],
    look: {
      shape: 'sack',
      motif: 'sprig',
      title: 'NEEM CAKE',
      subtitle: 'नीम खली',
      colour: '#55701E',
    },
  },
  {
    code: 'RHIZOBIUM',
    brand: 'jeevMitti',
    name: 'Rhizobium culture for chickpea | चने के लिए राइज़ोबियम कल्चर',
    about:
      'Living bacteria that fix nitrogen in the roots. Keep it in the shade. | जड़ों में नाइट्रोजन जमा करने वाले जीवाणु। छाया में रखें।',
    packs: [['250 ml', 120, 160]],
    label: ['10 crore cells per ml | 10 करोड़ जीवाणु प्रति ml', 'seed', '3101', ml(250)],
    suits: [['chickpea'], ['black', 'alluvial']],
    look: { shape: 'bottle', motif: 'chickpea', title: 'RHIZOBIUM', subtitle: 'जैव खाद' },
  },
];

export const fertilizers = listed.map(fertilizerItem);
