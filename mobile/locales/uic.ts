import { strings } from './strings';

export const uic = strings({ en: {}, hi: {} });
