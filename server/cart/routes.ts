import type { Subject } from '../http/endpoint';

export const cartSubject: Subject = { endpoints: [] };
