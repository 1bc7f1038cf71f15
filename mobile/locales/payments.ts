import { strings } from './strings';

export const payments = strings({ en: {}, hi: {} });
