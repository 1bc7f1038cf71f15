import type { Subject } from '../http/endpoint';

export const teamSubject: Subject = { endpoints: [] };
