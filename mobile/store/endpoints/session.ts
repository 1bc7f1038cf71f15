import { accountRoutes } from '@halbeej/core/accounts/api';
import { api, read, write } from '../api';
import { listen } from '../listeners';
import { userChanged } from '../session';

const sessionApi = api.injectEndpoints({
  endpoints: (build) => ({
    me: read(build, accountRoutes.me, { providesTags: ['Me'] }),
    editMe: write(build, accountRoutes.editMe),
  }),
});

export const { useMeQuery, useEditMeMutation } = sessionApi;

for (const { matchFulfilled } of [sessionApi.endpoints.me, sessionApi.endpoints.editMe]) {
  listen({
    matcher: matchFulfilled,
    effect: ({ payload }, { dispatch }) => void dispatch(userChanged(payload)),
  });
}
