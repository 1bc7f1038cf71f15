import type { Subject } from '../http/endpoint';

export const offersSubject: Subject = { endpoints: [] };
