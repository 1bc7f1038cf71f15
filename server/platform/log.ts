import { DrizzleQueryError } from 'drizzle-orm';
import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

/** Drizzle's message lists the query's parameters and pg's detail quotes rows, so both stay out. */
function withoutPersonalData(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return { ...withoutPersonalData(error.cause), query: error.query };
  }
  if (!(error instanceof Error)) return { type: typeof error };
  const code = 'code' in error ? error.code : undefined;
  return { type: error.name, code, message: error.message, stack: error.stack };
}

export function createLog(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: withoutPersonalData } }, destination);
}
