import type { Subject } from '../http/endpoint';

export const searchSubject: Subject = { endpoints: [] };
