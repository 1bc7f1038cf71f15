import { addressRoutes } from '@halbeej/core/addresses/api';
import { api, read, write } from '../api';

export const {
  useAddressesQuery,
  useAddAddressMutation,
  useEditAddressMutation,
  useRemoveAddressMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    addresses: read(build, addressRoutes.list, {
      providesTags: ['Addresses'],
      extraOptions: { keep: 'personal' },
    }),
    addAddress: write(build, addressRoutes.add, { invalidatesTags: ['Addresses'] }),
    editAddress: write(build, addressRoutes.edit, { invalidatesTags: ['Addresses'] }),
    removeAddress: write(build, addressRoutes.remove, { invalidatesTags: ['Addresses'] }),
  }),
});
