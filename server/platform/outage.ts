import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';

// A broken connection, one too many, a transaction left idle, and a shutdown or cancelled statement.
const postgresCodes = /^(08|53300|25P03|57)/;
const socketCodes = /^(ECONN(REFUSED|RESET)|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH)$/;
const socketCalls = /^(connect|getaddrinfo)$/;
// pg gives its own errors no code.
const driverMessages =
  /^(Connection terminated|Client .* is not queryable|Query read timeout|timeout exceeded when)/;

/** Whether the database could not be reached or was too slow, so that a later try may work. */
export function isOutage(error: unknown): boolean {
  if (error instanceof DrizzleQueryError) return isOutage(error.cause);
  if (error instanceof pg.DatabaseError) return postgresCodes.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  const { code = '', syscall = '', message } = error as NodeJS.ErrnoException;
  return socketCodes.test(code) || socketCalls.test(syscall) || driverMessages.test(message);
}
