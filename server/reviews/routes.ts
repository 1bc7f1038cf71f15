import type { Subject } from '../http/endpoint';

export const reviewsSubject: Subject = { endpoints: [] };
