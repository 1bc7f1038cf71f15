import { faqRoutes } from '@halbeej/core/faq/api';
import { api, read, write } from '../api';

export const {
  useFaqQuery,
  useAddFaqEntryMutation,
  useEditFaqEntryMutation,
  useRemoveFaqEntryMutation,
  useReorderFaqMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    faq: read(build, faqRoutes.list, {
      providesTags: ['Faq'],
      extraOptions: { keep: 'catalogue' },
    }),
    addFaqEntry: write(build, faqRoutes.add, { invalidatesTags: ['Faq'] }),
    editFaqEntry: write(build, faqRoutes.edit, { invalidatesTags: ['Faq'] }),
    removeFaqEntry: write(build, faqRoutes.remove, { invalidatesTags: ['Faq'] }),
    reorderFaq: write(build, faqRoutes.reorder, { invalidatesTags: ['Faq'] }),
  }),
});
