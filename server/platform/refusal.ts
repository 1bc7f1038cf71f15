import { type RefusalCode, refusals } from '@halbeej/core/api/refusals';

/** Thrown wherever a rule says no. It rolls the transaction back and becomes the error reply. */
export class Refusal extends Error {
  readonly status: number;

  constructor(
    readonly code: RefusalCode,
    readonly details?: unknown,
  ) {
    const [status, message] = refusals[code];
    super(message);
    this.status = status;
  }
}

/** The first row, or a 404. Someone else's record is a 404 too, so put the owner in the query. */
export function found<Row>([row]: Row[]): Row {
  if (!row) throw new Refusal('not_found');
  return row;
}
