import { strings } from './strings';

export const reviews = strings({ en: {}, hi: {} });
