import { strings } from './strings';

export const help = strings({ en: {}, hi: {} });
