import { forgetSavedFiles, saveFile } from '@/device/saveFile';
import { api } from '../api';
import type { Call } from '../client';
import { listen } from '../listeners';
import { signedOut } from '../session';

type Download = Call & { route: { reply: { file: string } }; fileName: string };

export const { useDownloadMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    /** Fetches a file and hands it to the person. Its bytes never enter the store. */
    download: build.mutation<null, Download>({
      async queryFn({ fileName, ...call }, _store, _options, callServer) {
        const { data, error } = await callServer(call);
        if (error) return { error };
        await saveFile(fileName, call.route.reply.file, data as ArrayBuffer);
        return { data: null };
      },
    }),
  }),
});

// An invoice names its buyer, and the phone may be shared.
listen({ actionCreator: signedOut, effect: forgetSavedFiles });
