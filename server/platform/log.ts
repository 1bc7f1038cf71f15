import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

/** Drizzle's message lists the query's parameters and pg's detail quotes rows, so both stay out. */
function withoutPersonalData(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { ...withoutPersonalData(error.cause), query: error.query };
  }
  if (!(error instanceof Error)) return { type: typeof error };
  const code = 'code' in error ? error.code : undefined;
  // PostgreSQL's data errors, class 22, quote the value in the message itself.
  if (error instanceof pg.DatabaseError && error.code?.startsWith('22')) {
    return { type: 'data error', code, routine: error.routine };
  }
  return { type: error.name, code, message: error.message, stack: error.stack };
}

export function createLog(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: withoutPersonalData } }, destination);
}
