import { strings } from './strings';

export const common = strings({ en: {}, hi: {} });
