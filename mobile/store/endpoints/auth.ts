import { accountRoutes } from '@halbeej/core/accounts/api';
import { api, write } from '../api';

export const { useRequestCodeMutation, useVerifyCodeMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    requestCode: write(build, accountRoutes.requestCode),
    verifyCode: write(build, accountRoutes.verifyCode),
  }),
});
