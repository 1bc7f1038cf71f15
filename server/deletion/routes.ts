import type { Subject } from '../http/endpoint';

export const deletionSubject: Subject = { endpoints: [] };
