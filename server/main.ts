import { existsSync } from 'node:fs';
import { commands } from './production/commands';
import { Mistake } from './production/mistake';

if (existsSync('.env')) process.loadEnvFile();

const [name = 'start', ...words] = process.argv.slice(2);
try {
  const command = Object.hasOwn(commands, name) && commands[name];
  if (!command) throw new Mistake(`The commands are ${Object.keys(commands).join(', ')}.`);
  const report = await command(words.join(' '));
  if (report) console.log(report);
} catch (error) {
  // A code marks the system's or PostgreSQL's own complaint, such as a taken port.
  const { code, message } = error as NodeJS.ErrnoException;
  console.error(
    error instanceof Mistake ? message : code ? `Cannot ${name}: ${message || code}` : error,
  );
  process.exit(1);
}
