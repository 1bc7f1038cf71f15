import type { Subject } from '../http/endpoint';

export const homeSubject: Subject = { endpoints: [] };
