import { createRequire } from 'node:module';
import type { Role } from '@halbeej/core/accounts/api';
import type { Language } from '@halbeej/core/values/language';
import { testLogins } from '@halbeej/dev-server/demo/logins';
import { startSession } from '@halbeej/server/accounts/sessions';
import { upsertUser } from '@halbeej/server/accounts/users';
import type { Page } from '@playwright/test';
import { checkScreen } from './checkScreen';
import { apiClient } from './client';
import type { JourneyServer } from './journey';

// To Node, the app's workspace is CommonJS.
const require = createRequire(import.meta.url);
const { KEY_PREFIX, savedVersions, TOKEN_KEY } = require('../../mobile/store/savedKeys');

/** A key and its value as redux-persist saves them. */
function savedEntry(key: string, state: object) {
  const fields = Object.entries({ ...state, _persist: { version: savedVersions[key] } });
  const value = Object.fromEntries(fields.map(([name, field]) => [name, JSON.stringify(field)]));
  return { [KEY_PREFIX + key]: JSON.stringify(value) };
}

/** What no journey may cause: a call to another host, an uncaught error, a console complaint. */
async function watchForFaults(page: Page, origin: string) {
  const faults: string[] = [];
  await page.context().route(
    (url) => url.protocol.startsWith('http') && url.origin !== origin,
    (route) => {
      faults.push(`Requested another host: ${route.request().url()}`);
      return route.abort();
    },
  );
  page.on('pageerror', (error) => faults.push(`Uncaught: ${error.stack ?? error.message}`));
  page.on('console', (message) => {
    // Chromium itself logs each refusal and each call made offline.
    if (message.text().startsWith('Failed to load resource')) return;
    if (['error', 'warning'].includes(message.type())) faults.push(`Console: ${message.text()}`);
  });
  return faults;
}

export async function phoneOn(page: Page, server: JourneyServer) {
  async function store(storage: 'localStorage' | 'sessionStorage', entries: object) {
    await page.goto(`${server.origin}/health`);
    await page.evaluate(([name, items]) => void Object.assign(window[name], items), [
      storage,
      entries,
    ] as const);
  }

  return {
    page,
    faults: await watchForFaults(page, server.origin),

    /** Starts the app at one of its routes. What the phone has saved stays. */
    async open(path = '/') {
      await page.goto(`${server.origin}/app${path}`);
      await page.locator('#root > *').first().waitFor({ state: 'attached' });
    },

    /** Signs in as a test login or as the given person, ahead of `open`. Gives their API client. */
    async signIn(who: Role | { phone: string; name?: string }) {
      const { phone, name } = typeof who === 'string' ? testLogins[who] : who;
      const role = typeof who === 'string' ? who : undefined;
      const { id } = await upsertUser(server.shop.db, phone, server.shop.now(), { name, role });
      const token = await startSession(server.shop.db, id, server.shop.now());
      const client = apiClient(server.app, token);
      const user = await client.get('/me');
      await store('sessionStorage', { [TOKEN_KEY]: token, ...savedEntry('session', { user }) });
      return { ...user, token, ...client };
    },

    /** Ahead of `open`. */
    setLanguage: (chosen: Language) => store('localStorage', savedEntry('language', { chosen })),

    /** Cuts or restores the link. The app's own files still load, as they do when installed. */
    async setOffline(isOffline: boolean) {
      if (isOffline) await page.route(isApiCall, (route) => route.abort('internetdisconnected'));
      else await page.unroute(isApiCall);
      await page.evaluate(() => navigator.connection?.dispatchEvent(new Event('change')));
    },

    /** The next call to this path reaches the server, but its reply never comes back. */
    loseNextReply: (path: string) =>
      page.route(path, (route) => route.fetch().then(() => route.abort()), { times: 1 }),

    checkScreen: (name: string) => checkScreen(page, name),
  };

  function isApiCall(url: URL) {
    return url.origin === server.origin && !url.pathname.startsWith('/app/');
  }
}

export type Phone = Awaited<ReturnType<typeof phoneOn>>;
