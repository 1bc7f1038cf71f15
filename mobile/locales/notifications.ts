import { strings } from './strings';

export const notifications = strings({ en: {}, hi: {} });
