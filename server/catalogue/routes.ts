import type { Subject } from '../http/endpoint';

export const catalogueSubject: Subject = { endpoints: [] };
