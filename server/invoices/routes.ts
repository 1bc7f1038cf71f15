import type { Subject } from '../http/endpoint';
import { waitingInvoicesJob } from './waiting';

export const invoicesSubject: Subject = { endpoints: [], jobs: [waitingInvoicesJob] };
