import { keyIn, type Vocabulary } from '../values/vocabulary';

/** The catalogue's columns, in the order in which they are exported. */
export const columnLabels = {
  sku: { en: 'SKU', hi: 'SKU' },
  name_en: { en: 'Name (English)', hi: 'नाम (अंग्रेज़ी)' },
  name_hi: { en: 'Name (Hindi)', hi: 'नाम (हिन्दी)' },
  category: { en: 'Category', hi: 'कैटेगरी' },
  brand: { en: 'Brand', hi: 'ब्रांड' },
  origin_country: { en: 'Country of origin', hi: 'किस देश में बना' },
  pack_size: { en: 'Pack size', hi: 'पैक साइज़' },
  price: { en: 'Price', hi: 'दाम' },
  mrp: { en: 'MRP', hi: 'MRP' },
  stock: { en: 'Stock', hi: 'स्टॉक' },
  hsn: { en: 'HSN code', hi: 'HSN कोड' },
  gst_rate: { en: 'GST rate (%)', hi: 'GST दर (%)' },
  description_en: { en: 'Description (English)', hi: 'विवरण (अंग्रेज़ी)' },
  description_hi: { en: 'Description (Hindi)', hi: 'विवरण (हिन्दी)' },
  maker: { en: 'Maker or importer', hi: 'निर्माता या आयातक' },
  family: { en: 'Pack family', hi: 'पैक का समूह' },
  crops: { en: 'Suitable crops', hi: 'किन फ़सलों के लिए' },
  soils: { en: 'Suitable soils', hi: 'किस मिट्टी के लिए' },
  dose_per_acre: { en: 'Dose per acre', hi: 'प्रति एकड़ मात्रा' },
  active_ingredient_en: { en: 'Active ingredient (English)', hi: 'सक्रिय तत्व (अंग्रेज़ी)' },
  active_ingredient_hi: { en: 'Active ingredient (Hindi)', hi: 'सक्रिय तत्व (हिन्दी)' },
  toxicity: { en: 'Toxicity label', hi: 'ज़हर का निशान' },
  specs_en: { en: 'Specifications (English)', hi: 'खूबियाँ (अंग्रेज़ी)' },
  specs_hi: { en: 'Specifications (Hindi)', hi: 'खूबियाँ (हिन्दी)' },
  call_to_order: { en: 'Call to order', hi: 'फ़ोन से ऑर्डर' },
  active: { en: 'Shown in the shop', hi: 'दुकान में दिखे' },
} satisfies Vocabulary;
export const Column = keyIn(columnLabels);
export type Column = keyof typeof columnLabels;

/** A row's text under our columns. A blank cell is left out. */
export type Cells = Partial<Record<Column, string>>;
