import { strings } from './strings';

export const cart = strings({ en: {}, hi: {} });
