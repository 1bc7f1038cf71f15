import { placeRoutes } from '@halbeej/core/places/api';
import { api, read, readPages, write } from '../api';

export const {
  useDeliveryEstimateQuery,
  usePinQuery,
  useZonesInfiniteQuery,
  useAddZoneMutation,
  useEditZoneMutation,
  useRemoveZoneMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    deliveryEstimate: read(build, placeRoutes.estimate, { providesTags: ['Shop'] }),
    pin: read(build, placeRoutes.pin),
    zones: readPages(build, placeRoutes.zones, { providesTags: ['Shop'] }),
    addZone: write(build, placeRoutes.addZone, { invalidatesTags: ['Shop'] }),
    editZone: write(build, placeRoutes.editZone, { invalidatesTags: ['Shop'] }),
    removeZone: write(build, placeRoutes.removeZone, { invalidatesTags: ['Shop'] }),
  }),
});
