import { strings } from './strings';

export const history = strings({
  en: {
    all: 'All',
    topics: { price: 'Prices', stock: 'Stock', order: 'Orders', role: 'Roles' },
    kinds: {
      price: 'Price',
      mrp: 'MRP',
      daily_rate: 'Daily rate',
      deposit: 'Deposit',
      stock: 'Stock',
      role: 'Role',
    },
    change: '{{kind}}: {{before}} to {{after}}',
    deletedAccount: 'Deleted account',
    chooseProduct: 'Choose a product',
    oneProduct: 'One product',
    allProducts: 'Show all products',
    emptyTitle: 'No changes here yet',
    emptyHint: 'Changes to prices, stock, orders and roles are listed with who made them and when.',
  },
  hi: {
    all: 'सभी',
    topics: { price: 'दाम', stock: 'स्टॉक', order: 'ऑर्डर', role: 'टीम' },
    kinds: {
      price: 'दाम',
      mrp: 'MRP',
      daily_rate: 'रोज़ का किराया',
      deposit: 'ज़मानत',
      stock: 'स्टॉक',
      role: 'काम',
    },
    change: '{{kind}}: {{before}} से {{after}}',
    deletedAccount: 'हटाया गया खाता',
    chooseProduct: 'सामान चुनें',
    oneProduct: 'एक सामान',
    allProducts: 'सारा सामान दिखाएँ',
    emptyTitle: 'यहाँ अभी कोई बदलाव नहीं',
    emptyHint: 'दाम, स्टॉक, ऑर्डर और टीम में किसने, कब, क्या बदला, सब यहाँ दिखेगा।',
  },
});
