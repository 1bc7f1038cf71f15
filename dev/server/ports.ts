import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { Mistake } from '@halbeej/server/production/mistake';

/** The port that a setting names, once it is known to be free. Port 0 picks any free one. */
export async function freePort(setting: string, usual: number): Promise<number> {
  const port = Number(process.env[setting] || usual);
  if (!Number.isInteger(port) || port < 0 || port > 65_535) {
    throw new Mistake(`${setting} must be a port number, such as ${usual}.`);
  }
  const trial = createServer().listen(port);
  await once(trial, 'listening').catch(() => {
    throw new Mistake(
      `Port ${port} is taken. Stop what is using it, or set ${setting} to another.`,
    );
  });
  const address = trial.address() as AddressInfo;
  await once(trial.close(), 'close');
  return address.port;
}
