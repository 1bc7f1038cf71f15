import { strings } from './strings';

export const spreadsheets = strings({ en: {}, hi: {} });
