import { spreadsheetRoutes } from '@halbeej/core/spreadsheets/api';
import { api, read, write } from '../api';
import { changesProducts } from './staffProducts';

export const { useCheckImportMutation, useApplyImportMutation, useImportProgressQuery } =
  api.injectEndpoints({
    endpoints: (build) => ({
      checkImport: write(build, spreadsheetRoutes.import),
      applyImport: write(build, spreadsheetRoutes.import, changesProducts),
      importProgress: read(build, spreadsheetRoutes.progress, { keepUnusedDataFor: 0 }),
    }),
  });
