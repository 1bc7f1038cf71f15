import { strings } from './strings';

export const offerEditor = strings({ en: {}, hi: {} });
