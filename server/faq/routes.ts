import type { Subject } from '../http/endpoint';

export const faqSubject: Subject = { endpoints: [] };
