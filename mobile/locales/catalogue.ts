import { strings } from './strings';

export const catalogue = strings({ en: {}, hi: {} });
