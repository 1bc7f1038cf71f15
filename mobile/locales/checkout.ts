import { strings } from './strings';

export const checkout = strings({ en: {}, hi: {} });
