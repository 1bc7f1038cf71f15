import { route } from '@halbeej/core/api/route';
import type { ProductCard } from '@halbeej/core/catalogue/card';
import * as z from 'zod';
import { api, read, readPages, write } from '@/store/api';

const get = { method: 'GET', access: 'public', summary: '', reply: z.any() } as const;
const query = z.any();

/** One endpoint of each kind that the store treats differently. */
export const sampleShop = api.injectEndpoints({
  endpoints: (build) => ({
    sampleHome: read(build, route({ ...get, path: '/home', access: 'optional' }), {
      providesTags: ['Catalogue'],
      extraOptions: { keep: 'catalogue' },
    }),
    sampleProduct: read(build, route({ ...get, path: '/product', query }), {
      extraOptions: { keep: 'catalogue' },
    }),
    sampleList: readPages(build, route({ ...get, path: '/products', query }), {
      extraOptions: { keep: 'catalogue' },
    }),
    sampleCart: read(build, route({ ...get, path: '/cart', access: 'user' }), {
      extraOptions: { keep: 'cart' },
    }),
    sampleBoard: read(build, route({ ...get, path: '/board', access: 'staff' })),
    sampleOrder: write(
      build,
      route({ ...get, method: 'POST', path: '/orders', access: 'user', headers: z.any() }),
    ),
  }),
});

export function aCard(id: string | number, salePricePaise = 15_000): ProductCard {
  return {
    id: String(id),
    category: 'seeds',
    name: { en: 'Certified wheat seed', hi: 'सिंचित खेत के लिए गेहूँ का प्रमाणित बीज' },
    brand: 'Annapurna',
    packSize: '1 kg',
    image: '/media/0123456789abcdef0123456789abcdef.webp',
    pricePaise: 15_000,
    mrpPaise: 18_000,
    salePricePaise,
    offerEndsAt: '2027-03-10T18:30:00.000Z',
    dealEndsAt: null,
    stock: 10,
    callToOrder: false,
    suitableCrops: ['wheat'],
    ratingAvg: null,
    ratingCount: 0,
  };
}
