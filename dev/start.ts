import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { exitWithAdvice } from '@halbeej/dev-server/advice';
import { freePort } from '@halbeej/dev-server/ports';
import { startDevServer } from '@halbeej/dev-server/start';

const apiPort = await freePort('PORT', 3000).catch(exitWithAdvice);
const appPort = await freePort('APP_PORT', 8081).catch(exitWithAdvice);
const stop = await startDevServer(apiPort).catch(exitWithAdvice);

console.log(`App in a browser: http://localhost:${appPort}`);
for (const { family, internal, address } of Object.values(networkInterfaces()).flatMap(
  (all) => all ?? [],
)) {
  if (family === 'IPv4' && !internal) console.log(`App on a phone: exp://${address}:${appPort}`);
}

const project = new URL('mobile/', import.meta.url);
const expo = spawn(
  process.execPath,
  [createRequire(project).resolve('expo/bin/cli'), 'start', '--port', String(appPort)],
  {
    cwd: project,
    stdio: 'inherit',
    env: {
      // Development needs no Expo account or download.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...process.env,
      EXPO_PUBLIC_API_PORT: String(apiPort),
    },
  },
);
process.on('exit', () => expo.kill());
// Expo has the keyboard, so Ctrl-C reaches the server as Expo's exit.
expo.on('exit', (code) => (code ? process.exit(code) : stop()));
