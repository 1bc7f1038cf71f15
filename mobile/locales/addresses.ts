import { strings } from './strings';

export const addresses = strings({ en: {}, hi: {} });
