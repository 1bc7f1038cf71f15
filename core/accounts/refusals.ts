import type { RefusalTable } from '../api/refusalTable';

export const accountRefusals = {
  /** Details: `triesLeft`. */
  code_wrong: [422, 'That code is not right.'],
  code_expired: [422, 'That code is no longer valid. Ask for a new one.'],
  /** Details: `retryAfterSeconds`. */
  code_locked: [429, 'Too many wrong codes. Wait before trying again.'],
  /** Details: `retryAfterSeconds`. */
  code_sent_too_often: [429, 'Too many codes were sent to this number. Wait before asking again.'],
  sms_refused: [422, 'An SMS cannot be sent to this number.'],
  sms_unavailable: [503, 'The SMS could not be sent. Try again shortly.'],
  last_staff: [422, 'The last staff account cannot be removed.'],
  too_many_addresses: [422, 'This account has as many addresses as it can hold.'],
  /** Details: `blockers`. */
  deletion_blocked: [409, 'The account has something under way and cannot be deleted yet.'],
} as const satisfies RefusalTable;
