import { strings } from './strings';

export const board = strings({ en: {}, hi: {} });
