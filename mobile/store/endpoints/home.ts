import { homeRoutes } from '@halbeej/core/home/api';
import { api, read } from '../api';

// Asked for without the token, so that the copy which outlives a sign-out is never a buyer's.
const asGuest = { ...homeRoutes.home, access: 'public' } as const;

const homeApi = api.injectEndpoints({
  endpoints: (build) => ({
    guestHome: read(build, asGuest, {
      providesTags: ['Catalogue', 'Offers'],
      extraOptions: { keep: 'catalogue' },
    }),
    myHome: read(build, homeRoutes.home, {
      providesTags: ['Catalogue', 'Offers', 'Farm'],
      extraOptions: { keep: 'personal' },
    }),
  }),
});

export const selectMyHome = homeApi.endpoints.myHome.select();

export const { useGuestHomeQuery, useMyHomeQuery } = homeApi;
