import { createLog } from '../platform/log';
import { migrate } from '../platform/migrate';
import { DatabaseEnvironment, readEnvironment } from './environment';
import { start } from './start';

export const commands: Record<string, (input: string) => Promise<string | void>> = {
  start,
  async migrate() {
    await migrate(
      readEnvironment(DatabaseEnvironment, process.env).DATABASE_URL,
      createLog('warn'),
    );
    return 'The database is up to date.';
  },
};
