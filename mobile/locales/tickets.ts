import { strings } from './strings';

export const tickets = strings({ en: {}, hi: {} });
