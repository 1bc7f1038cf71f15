import { expect, test } from 'vitest';
import { createLog } from './log';

test('a provider’s error is logged with its cause, but without the numbers that it quotes', () => {
  const lines = [];
  const err = new Error('No card 1234 5678 9012 for +919876543210 (404)', {
    cause: { code: 'ECONNRESET' },
  });
  createLog('error', { write: (line) => lines.push(line) }).error({ err }, 'job failed');

  expect(JSON.parse(lines[0]).err).toMatchObject({
    message: 'No card … for +… (404)',
    cause: 'ECONNRESET',
  });
  expect(lines[0]).not.toMatch(/5678 9012|9876543210/);
});
