import { deletionRoutes } from '@halbeej/core/deletion/api';
import { api, read, write } from '../api';

export const { useDeletionPreviewQuery, useDeleteMeMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    deletionPreview: read(build, deletionRoutes.preview, { providesTags: ['Me'] }),
    deleteMe: write(build, deletionRoutes.deleteMe, {
      // After a success there is no account to ask about.
      invalidatesTags: (_, error) => (error ? ['Me'] : []),
    }),
  }),
});
