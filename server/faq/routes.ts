import { faqRoutes } from '@halbeej/core/faq/api';
import { serve, type Subject } from '../http/endpoint';
import { addFaqEntry, editFaqEntry, listFaq, removeFaqEntry, reorderFaq } from './entries';

export const faqSubject: Subject = {
  endpoints: [
    serve(faqRoutes.list, async ({ shop }) => ({
      items: await listFaq(shop.db),
      nextCursor: null,
    })),
    serve(faqRoutes.add, ({ shop, body }) => shop.transaction((tx) => addFaqEntry(tx, body))),
    serve(faqRoutes.edit, ({ shop, params, body }) =>
      shop.transaction((tx) => editFaqEntry(tx, params.id, body)),
    ),
    serve(faqRoutes.remove, async ({ shop, params }) => {
      await removeFaqEntry(shop.db, params.id);
      return {};
    }),
    serve(faqRoutes.reorder, async ({ shop, body }) => {
      await shop.transaction((tx) => reorderFaq(tx, body));
      return {};
    }),
  ],
};
