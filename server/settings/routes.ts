import type { Subject } from '../http/endpoint';

export const settingsSubject: Subject = { endpoints: [] };
