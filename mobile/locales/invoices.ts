import { strings } from './strings';

export const invoices = strings({ en: {}, hi: {} });
