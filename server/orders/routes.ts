import type { Subject } from '../http/endpoint';

export const ordersSubject: Subject = { endpoints: [] };
