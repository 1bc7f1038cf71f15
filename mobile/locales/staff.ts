import { strings } from './strings';

export const staff = strings({ en: {}, hi: {} });
