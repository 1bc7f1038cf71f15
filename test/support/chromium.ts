import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

function findOnPath() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap((name) => folders.map((folder) => join(folder, name)))
    .find(existsSync);
}

export function chromiumOptions() {
  const executablePath = process.env.CHROMIUM_PATH || findOnPath();
  if (!executablePath) throw new Error('Put Chromium on PATH, or set CHROMIUM_PATH to it.');
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--disable-gpu',
    ],
  };
}
