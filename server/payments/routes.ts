import type { Subject } from '../http/endpoint';

export const paymentsSubject: Subject = { endpoints: [] };
