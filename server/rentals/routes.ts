import type { Subject } from '../http/endpoint';

export const rentalsSubject: Subject = { endpoints: [] };
