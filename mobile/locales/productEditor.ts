import { strings } from './strings';

export const productEditor = strings({ en: {}, hi: {} });
