import { dashboardRoutes } from '@halbeej/core/dashboard/api';
import { serve, type Subject } from '../http/endpoint';
import { readDashboard } from './overview';
import { foldSalesJob } from './sales';

export const dashboardSubject: Subject = {
  endpoints: [serve(dashboardRoutes.read, ({ shop }) => readDashboard(shop.db, shop.now()))],
  jobs: [foldSalesJob],
};
