import { teamRoutes } from '@halbeej/core/team/api';
import { api, readPages, write } from '../api';

export const { useTeamInfiniteQuery, useSetRoleMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    team: readPages(build, teamRoutes.list, { providesTags: ['Team'] }),
    setRole: write(build, teamRoutes.setRole, { invalidatesTags: ['Team', 'History', 'Me'] }),
  }),
});
