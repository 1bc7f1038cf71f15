import { strings } from './strings';

export const account = strings({ en: {}, hi: {} });
