import { cartRoutes } from '@halbeej/core/cart/api';
import { api, read, write } from '../api';

export const cartApi = api.injectEndpoints({
  endpoints: (build) => ({
    cart: read(build, cartRoutes.read, { providesTags: ['Cart'], extraOptions: { keep: 'cart' } }),
    replaceCart: write(build, cartRoutes.replace),
  }),
});

export const { useCartQuery } = cartApi;
