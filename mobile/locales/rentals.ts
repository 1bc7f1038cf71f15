import { strings } from './strings';

export const rentals = strings({ en: {}, hi: {} });
