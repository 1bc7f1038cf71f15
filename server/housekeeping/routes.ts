import type { Subject } from '../http/endpoint';

export const housekeepingSubject: Subject = { endpoints: [] };
