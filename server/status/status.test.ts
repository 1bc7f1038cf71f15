import { expect, test } from 'vitest';
import { emptyShop } from '../../test/support/emptyShop';
import { endpoints } from '../subjects';

const { guest } = await emptyShop();

test('the API description lists every route', async () => {
  const { paths } = await guest.get('/openapi.json');
  for (const { route } of endpoints) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    expect(paths[path][route.method.toLowerCase()].summary).toBe(route.summary);
  }
});

test('an unknown address is refused in the same form as everything else', async () => {
  expect(await guest.try.get('/nowhere')).toMatchObject({ status: 404, code: 'not_found' });
  expect(await guest.get('/health')).toEqual({ status: 'ok' });
});
