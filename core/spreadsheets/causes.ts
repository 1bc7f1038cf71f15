import type { Language } from '../values/language';
import { keyIn, type Vocabulary } from '../values/vocabulary';
import { type Column, columnLabels } from './columns';

const causes = {
  missing: {
    en: 'A new product needs this. Fill it in, or give a default.',
    hi: 'नए सामान के लिए यह ज़रूरी है। इसे भरें, या सबके लिए एक मान दें।',
  },
  unknown_sku: {
    en: 'No product has this SKU. To add one, give its name, category, brand and price.',
    hi: 'इस SKU का कोई सामान नहीं है। नया जोड़ने के लिए नाम, कैटेगरी, ब्रांड और दाम दें।',
  },
  unknown_category: {
    en: 'This is not one of the shop’s categories. Match it to one.',
    hi: 'दुकान में यह कैटेगरी नहीं है। इसे किसी कैटेगरी से मिलाएँ।',
  },
  doubtful_amount: {
    en: 'This is not a clear amount above zero. Write it like 1250 or 19.50.',
    hi: 'यह शून्य से बड़ी साफ़ रकम नहीं है। इसे 1250 या 19.50 की तरह लिखें।',
  },
  doubtful_count: {
    en: 'Write a whole number of packs, zero or more.',
    hi: 'पैक की पूरी संख्या लिखें, शून्य या उससे ज़्यादा।',
  },
  price_above_mrp: {
    en: 'The price is above this MRP. Lower the price, or give the new MRP.',
    hi: 'दाम इस MRP से ज़्यादा है। दाम घटाएँ, या नई MRP दें।',
  },
  garbled: {
    en: 'The text is garbled. Type it again, and save the file as xlsx or “CSV UTF-8”.',
    hi: 'अक्षर बिगड़ गए हैं। दोबारा लिखें और फ़ाइल को xlsx या “CSV UTF-8” में सेव करें।',
  },
  rounded_code: {
    en: 'The spreadsheet rounded this code. Format the column as text and type it again.',
    hi: 'स्प्रेडशीट ने यह कोड छोटा कर दिया है। कॉलम को टेक्स्ट बनाकर दोबारा लिखें।',
  },
  too_long: { en: 'This is too long. Shorten it.', hi: 'यह बहुत लंबा है। इसे छोटा करें।' },
  not_understood: {
    en: 'This was not understood. An exported catalogue shows how to write it.',
    hi: 'यह समझ नहीं आया। लिखने का तरीका डाउनलोड की हुई सूची में देखें।',
  },
  extra_cells: {
    en: 'The row has more cells than the header. Put quotes around a value that has commas.',
    hi: 'इस लाइन में हेडर से ज़्यादा खाने हैं। कॉमा वाले मान को " " के बीच लिखें।',
  },
  several_matches: {
    en: 'Several products have this name. Give the SKU, or the brand and pack size.',
    hi: 'इस नाम के कई सामान हैं। SKU दें, या ब्रांड और पैक साइज़ दें।',
  },
  conflicting_repeat: {
    en: 'Row {otherRow} has the same product with other details. Keep one of the two.',
    hi: 'लाइन {otherRow} में यही सामान अलग जानकारी के साथ है। दोनों में से एक रखें।',
  },
  below_held: {
    en: 'More units than this are held for open payments. Try again in 15 minutes.',
    hi: 'चालू पेमेंट के लिए इससे ज़्यादा सामान रुका है। 15 मिनट बाद फिर कोशिश करें।',
  },
} satisfies Vocabulary;
export const Cause = keyIn(causes);

/** Why a row is refused. */
export interface Fault {
  cause: keyof typeof causes;
  column?: Column;
  value?: string;
  otherRow?: number;
}

export function explain({ cause, column, value, otherRow }: Fault, language: Language): string {
  const advice = causes[cause][language].replace('{otherRow}', String(otherRow));
  if (!column) return advice;
  return `${columnLabels[column][language]}${value ? ` “${value}”` : ''}: ${advice}`;
}
