import { teamRoutes } from '@halbeej/core/team/api';
import { api, read, write } from '../api';

export const { useTeamQuery, useSetRoleMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    team: read(build, teamRoutes.list, { providesTags: ['Team'] }),
    setRole: write(build, teamRoutes.setRole, { invalidatesTags: ['Team', 'History', 'Me'] }),
  }),
});
