import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

const run = promisify(execFile);
const root = join(import.meta.dirname, '../..');

type Settings = Record<string, string>;

/** Bundles the production server into `.cache/<name>`, to be run as real processes on loopback. */
export async function buildServer(name: string) {
  const folder = join(root, '.cache', name);
  await run(process.execPath, ['--import', 'tsx', 'server/build.ts', folder], { cwd: root });
  const within = (settings: Settings) => ({
    cwd: folder,
    env: { PGPASSWORD: process.env.PGPASSWORD, HOME: process.env.HOME, ...settings },
  });

  return {
    folder,
    /** Runs a command to its end. It rejects, with `stderr`, when the command fails. */
    command: (words: string[], settings: Settings) =>
      run(process.execPath, ['main.js', ...words], within(settings)),

    async start(settings: Settings, program = process.execPath, words = ['main.js']) {
      const child = spawn(program, words, {
        ...within({ PORT: '0', SERVER_SECRET: 'a secret for tests, of ample length', ...settings }),
        stdio: ['ignore', 'pipe', 'inherit'],
      });
      const exited = once(child, 'exit').then(([code]) => code as number | null);
      let origin: string | undefined;
      for await (const line of createInterface(child.stdout)) {
        origin = /listening at (http[^"]+)/.exec(line)?.[1];
        if (origin) break;
      }
      if (!origin) throw new Error('The server ended before it listened');
      child.stdout.resume();
      const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
        child.kill(signal);
        return exited;
      };
      return { origin, child, stop };
    },
  };
}
