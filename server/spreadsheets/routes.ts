import type { Subject } from '../http/endpoint';

export const spreadsheetsSubject: Subject = { endpoints: [] };
