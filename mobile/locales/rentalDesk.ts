import { strings } from './strings';

export const rentalDesk = strings({ en: {}, hi: {} });
