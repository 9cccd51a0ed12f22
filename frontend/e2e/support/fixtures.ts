import { type BrowserContext, expect, type Page, test as base } from '@playwright/test';

import { SESSION_KEY } from '@/services/auth/sessionStorage';

import { installPreview } from './preview';
import { type DevServer, startDevServer } from './server';
import { signInUser, type TestUser } from './users';

type Fixtures = {
  createUser: (handle?: string, displayName?: string) => Promise<TestUser>;
  /** A new user with no logs or follows. */
  user: TestUser;
  /** Opens a page with storage of its own, like a second phone. */
  openDevice: () => Promise<Page>;
};

/** Launches the app with `user`'s session already in the secure store. */
export async function launchApp(page: Page, user: TestUser, path = '/'): Promise<void> {
  // Any file of the preview gives access to its storage without starting the app.
  await page.goto('/metadata.json');
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: SESSION_KEY,
    value: JSON.stringify(user.session),
  });
  await page.goto(path);
}

async function prepareDevice(context: BrowserContext, server: DevServer): Promise<void> {
  context.on('weberror', (webError) => expect.soft(webError.error(), 'Uncaught error').toBeNull());
  await installPreview(context, server.url);
}

export const test = base.extend<Fixtures, { isSeeded: boolean; server: DevServer }>({
  isSeeded: [true, { scope: 'worker', option: true }],

  server: [
    async ({ isSeeded }, provide) => {
      const server = await (isSeeded ? startDevServer() : startDevServer('--no-seed'));
      await provide(server);
      await server.stopServer();
    },
    { scope: 'worker' },
  ],

  async context({ context, server }, provide) {
    await prepareDevice(context, server);
    await provide(context);
    await server.setCatalogFault('none');
  },

  async page({ page }, provide) {
    await provide(page);
    // Offline first, so that a pending write is not sent once its route is removed.
    await page.context().setOffline(true);
    // A route handler that is still running would fail the test when the page closes.
    await page.unrouteAll({ behavior: 'ignoreErrors' });
  },

  async createUser({ server }, provide) {
    await provide((handle, displayName) => signInUser(server.url, handle, displayName));
  },

  async user({ createUser }, provide) {
    await provide(await createUser());
  },

  async openDevice({ browser, server }, provide) {
    const contexts: BrowserContext[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      await prepareDevice(context, server);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
