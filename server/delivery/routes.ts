import type { Subject } from '../http/endpoint';

export const deliverySubject: Subject = { endpoints: [] };
