import { Mistake } from '@halbeej/server/production/mistake';

const unreachable = 'PostgreSQL is not answering. Start it, or set DATABASE_URL to one that runs.';

const adviceByCode: Record<string, string> = {
  ECONNREFUSED: unreachable,
  ENOTFOUND: unreachable,
  EAI_AGAIN: unreachable,
  ERR_INVALID_URL: 'DATABASE_URL must look like postgres://user:password@localhost:5432/name.',
  '28000': 'PostgreSQL does not know you. Run: sudo -u postgres createuser --createdb "$USER"',
  '28P01': 'PostgreSQL refused the password. Put the right one in DATABASE_URL.',
  '42501': `Your PostgreSQL user may not make this database. Run: sudo -u postgres psql -c "alter role $USER createdb"`,
};

/** Ends the process with one line that says what to do, where we know it. */
export function exitWithAdvice(error: NodeJS.ErrnoException): never {
  const advice = error.syscall === 'connect' ? unreachable : adviceByCode[error.code ?? ''];
  console.error(error instanceof Mistake ? error.message : (advice ?? error));
  process.exit(1);
}
