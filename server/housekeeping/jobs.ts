import type { Subject } from '../http/endpoint';
import { freeLostJobs } from './lostJobs';
import { sweepExpired } from './sweep';

export const housekeepingSubject: Subject = {
  endpoints: [],
  jobs: [
    { name: 'sweep_expired', schedule: '17 * * * *', run: sweepExpired },
    { name: 'free_lost_jobs', schedule: '* * * * *', run: freeLostJobs },
  ],
};
