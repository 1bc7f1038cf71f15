import type { Subject } from '../http/endpoint';

export const dashboardSubject: Subject = { endpoints: [] };
