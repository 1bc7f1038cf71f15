import { strings } from './strings';

export const courier = strings({ en: {}, hi: {} });
