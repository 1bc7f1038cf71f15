import type { RefusalTable } from '../api/refusalTable';

export const supportRefusals = {
  too_many_questions: [422, 'The FAQ has as many entries as it can hold.'],
  /** Details: that ticket's `number`. */
  ticket_already_open: [409, 'A ticket about this is still open.'],
  ticket_closed: [409, 'This ticket is already closed.'],
} as const satisfies RefusalTable;
