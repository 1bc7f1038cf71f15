import closeWithGrace from 'close-with-grace';
import { fillDemoShop, keepDemoFresh } from './demo/fill';
import { testLogins } from './demo/logins';
import { prepareDemoDatabase } from './demoDatabase';
import { createDevServer } from './devServer';
import { databaseUrlOr } from './localDatabase';
import { SmsStandIn } from './standIns/sms';

/** Gives the function that closes the server and ends the process. */
export async function startDevServer(port: number): Promise<() => void> {
  const databaseUrl = databaseUrlOr('halbeej_dev');
  await prepareDemoDatabase(databaseUrl, (server) => {
    console.log('Filling the demo shop. This happens once.');
    return fillDemoShop(server);
  });

  const sms = new SmsStandIn();
  sms.onSend = ({ to, text }) => console.log(`SMS to ${to}: ${text}`);
  const server = await createDevServer(databaseUrl, sms);
  await keepDemoFresh(server);
  // Every interface, so that a phone on the same network can reach it.
  await server.app.listen({ port, host: '0.0.0.0' });
  await server.startJobs();
  let closing: Promise<void> | undefined;
  const { close } = closeWithGrace({ delay: 2000, logger: false }, async ({ err }) => {
    if (err) console.error(err);
    await (closing ??= server.close());
  });

  console.log(`\nAPI: http://localhost:${port} (described at /openapi.json)`);
  console.log('Test logins, whose codes are printed here:');
  for (const [role, { phone, name }] of Object.entries(testLogins)) {
    console.log(`  ${role.padEnd(8)} ${phone}  ${name}`);
  }
  return close;
}
