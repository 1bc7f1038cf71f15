import type { Subject } from '../http/endpoint';

export const invoicesSubject: Subject = { endpoints: [] };
