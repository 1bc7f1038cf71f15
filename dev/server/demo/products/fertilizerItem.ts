import type { Quantity } from '@halbeej/core/catalogue/productInput';
import type { Crop, Soil } from '@halbeej/core/values/farming';
import type { Item, Listed, Text } from './item';

const uses = {
  basal: 'Drill in at sowing | बुवाई के समय डालें',
  top: 'Spread on the standing crop | खड़ी फ़सल में छिटकें',
  spray: 'Spray, or give by drip | छिड़कें या ड्रिप से दें',
  soil: 'Mix in when ploughing | जुताई के समय मिलाएँ',
  seed: 'Coat the seed before sowing | बुवाई से पहले बीज पर लगाएँ',
};

export interface Fertilizer extends Listed {
  label: [contents: Text, use: keyof typeof uses, hsn: string, perAcre?: Quantity];
  suits: [Crop[], Soil[]];
}

export function fertilizerItem({ label, suits: [crops, soils], ...rest }: Fertilizer): Item {
  const [contents, use, hsn, dose] = label;
  return {
    ...rest,
    category: 'fertilizers',
    crops,
    soils,
    dose,
    tax: [hsn, 5],
    specs: [
      ['Contains | पोषक तत्व', contents],
      ['How to use | कैसे डालें', uses[use]],
      ['Storage | कहाँ रखें', 'In a cool, dry place | ठंडी, सूखी जगह पर'],
    ],
  };
}
