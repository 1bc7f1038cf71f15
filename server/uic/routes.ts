import type { Subject } from '../http/endpoint';

export const uicSubject: Subject = { endpoints: [] };
