import { strings } from './strings';

export const auth = strings({ en: {}, hi: {} });
