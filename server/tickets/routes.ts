import type { Subject } from '../http/endpoint';

export const ticketsSubject: Subject = { endpoints: [] };
