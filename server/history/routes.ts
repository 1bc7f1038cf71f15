import type { Subject } from '../http/endpoint';

export const historySubject: Subject = { endpoints: [] };
