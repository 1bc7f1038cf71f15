import { strings } from './strings';

export const history = strings({ en: {}, hi: {} });
