import { historyRoutes } from '@halbeej/core/history/api';
import { serve, type Subject } from '../http/endpoint';
import { readHistory } from './reading';

export const historySubject: Subject = {
  endpoints: [serve(historyRoutes.list, ({ shop, query }) => readHistory(shop.db, query))],
};
