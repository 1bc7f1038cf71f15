import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

/** A provider's error may quote the phone or card number that it was given. */
function withoutLongNumbers(text = ''): string {
  return text.replace(/\d( ?\d){5,}/g, '…');
}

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
  return {
    type: error.name,
    code,
    message: withoutLongNumbers(error.message),
    stack: withoutLongNumbers(error.stack),
    // `fetch` says only that it failed, and keeps the reason here.
    cause: (error.cause as NodeJS.ErrnoException | undefined)?.code,
  };
}

export function createLog(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: withoutPersonalData } }, destination);
}
