import { Mistake } from '@halbeej/server/production/mistake';

const unreachable = 'PostgreSQL is not answering. Start it, or set DATABASE_URL to one that runs.';

/** By the error's code, or by its message where the driver gives it none. */
const adviceFor: Record<string, string> = {
  ECONNREFUSED: unreachable,
  ENOTFOUND: unreachable,
  EAI_AGAIN: unreachable,
  'timeout expired': unreachable,
  'SASL: SCRAM-SERVER-FIRST-MESSAGE: client password must be a string':
    'PostgreSQL wants a password. Set DATABASE_URL to postgres://user:password@localhost/halbeej_dev.',
  ERR_INVALID_URL: 'DATABASE_URL must look like postgres://user:password@localhost:5432/name.',
  '28000': 'PostgreSQL does not know you. Run: sudo -u postgres createuser --createdb "$(whoami)"',
  '28P01': 'PostgreSQL refused the password. Put the right one in DATABASE_URL.',
  '42501': `Your PostgreSQL user may not make this database. Run: sudo -u postgres psql -c "alter role $(whoami) createdb"`,
};

/** Ends the process with one line that says what to do, where we know it. */
export function exitWithAdvice(error: NodeJS.ErrnoException): never {
  const advice = error.syscall === 'connect' ? unreachable : adviceFor[error.code ?? error.message];
  console.error(error instanceof Mistake ? error.message : (advice ?? error));
  process.exit(1);
}
