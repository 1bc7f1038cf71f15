import { strings } from './strings';

export const orders = strings({ en: {}, hi: {} });
