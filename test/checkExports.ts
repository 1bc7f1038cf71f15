// Exports the production entry for both phones, and checks what a release would hold.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { testLogins } from '@halbeej/dev-server/demo/logins';

/** Bytecode and assets, with about 3% of room. Raise a limit only for something worth its download. */
const MAX_BYTES = { android: 6_960_000, ios: 5_870_000 };

const project = join(import.meta.dirname, '../mobile');
const output = join(project, '.cache/phones');
// Hermes has no compiler for Linux on Arm.
const hasBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

const options = ['-p', 'android', '-p', 'ios', '--clear', '--source-maps', '--output-dir', output];
execFileSync('npx', ['expo', 'export', ...options, ...(hasBytecode ? [] : ['--no-bytecode'])], {
  cwd: project,
  stdio: 'inherit',
  env: {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_API_URL: 'https://shop.example',
  },
});

const read = (file: string) => readFileSync(join(output, file));
const devOnlyText = [
  '/dev/sms',
  '/dev/payments',
  '/dev/push',
  ...Object.values(testLogins).map(({ phone }) => phone),
];
const { fileMetadata } = JSON.parse(read('metadata.json').toString());

for (const [platform, maxBytes] of Object.entries(MAX_BYTES)) {
  const { bundle, assets }: { bundle: string; assets: { path: string }[] } = fileMetadata[platform];
  const { sources }: { sources: string[] } = JSON.parse(read(`${bundle}.map`).toString());

  assert(sources.includes('/mobile/createApp.tsx'), 'The source map does not name the app');
  const devOnlyFiles = sources.filter((file) =>
    /^\/(dev|test|mobile\/test)\/|expo-notifications/.test(file),
  );
  assert.deepEqual(devOnlyFiles, []);
  assert.deepEqual(
    devOnlyText.filter((text) => read(bundle).includes(text)),
    [],
  );

  const files = new Set([bundle, ...assets.map(({ path }) => path)]);
  const bytes = [...files].reduce((sum, file) => sum + statSync(join(output, file)).size, 0);
  console.log(`${platform}: ${(bytes / 1e6).toFixed(2)} MB, with no stand-in or test login`);
  assert(bytes <= maxBytes, `The ${platform} export is ${bytes - maxBytes} bytes over its limit`);
}
