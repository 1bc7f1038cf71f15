import type { Subject } from '../http/endpoint';

export const placesSubject: Subject = { endpoints: [] };
