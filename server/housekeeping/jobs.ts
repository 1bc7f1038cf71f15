import type { Subject } from '../http/endpoint';
import { sweepExpired } from './sweep';

export const housekeepingSubject: Subject = {
  endpoints: [],
  jobs: [{ name: 'sweep_expired', schedule: '17 * * * *', run: sweepExpired }],
};
