import { mediaRoutes } from '@halbeej/core/media/api';
import { api, write } from '../api';

export const { useUploadPictureMutation } = api.injectEndpoints({
  endpoints: (build) => ({ uploadPicture: write(build, mediaRoutes.upload) }),
});
