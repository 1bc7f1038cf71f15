import { dashboardRoutes } from '@halbeej/core/dashboard/api';
import { api, read } from '../api';

export const { useDashboardQuery } = api.injectEndpoints({
  endpoints: (build) => ({ dashboard: read(build, dashboardRoutes.read) }),
});
