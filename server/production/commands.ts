import { open } from 'node:fs/promises';
import { formatPhone, parsePhone } from '@halbeej/core/values/digits';
import { loadPinDirectory } from '../places/pinDirectory';
import { type Database, openDatabase } from '../platform/database';
import { createLog } from '../platform/log';
import { migrate } from '../platform/migrate';
import { PinFileError } from '../places/pinFile';
import { setRole } from '../team/roles';
import { DatabaseEnvironment, readEnvironment } from './environment';
import { Mistake } from './mistake';
import { start } from './start';

async function withDatabase<Result>(
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  const { DATABASE_URL } = readEnvironment(DatabaseEnvironment, process.env);
  const log = createLog('warn');
  await migrate(DATABASE_URL, log);
  const database = openDatabase(DATABASE_URL, log);
  return work(database).finally(() => database.pool.end());
}

async function makeStaff(typed: string): Promise<string> {
  const phone = parsePhone(typed);
  if (!phone) throw new Mistake('Give an Indian mobile number: make-staff 9876543210');
  await withDatabase((database) =>
    database.transaction((tx) =>
      setRole(tx, { id: null, at: new Date() }, { phone, role: 'staff' }),
    ),
  );
  return `${formatPhone(phone)} is now staff. Sign in to the app with that number.`;
}

async function loadPins(path: string): Promise<string> {
  if (!path) throw new Mistake("Give the path of India Post's file: load-pins pincodes.csv");
  const file = await open(path);
  const { pins, offices } = await withDatabase((database) =>
    loadPinDirectory(database, file.createReadStream()),
  ).catch((error) => {
    throw error instanceof PinFileError ? new Mistake(error.message) : error;
  });
  return `Loaded ${pins} PINs from ${offices} post offices.`;
}

/** Each takes the rest of the command line, and gives what to tell the operator. */
export const commands: Record<string, (input: string) => Promise<string | void>> = {
  start,
  migrate: () => withDatabase(async () => 'The database is up to date.'),
  'make-staff': makeStaff,
  'load-pins': loadPins,
};
