import type { Subject } from '../http/endpoint';

export const notificationsSubject: Subject = { endpoints: [] };
