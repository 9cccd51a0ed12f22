import path from 'node:path';

import type { BrowserContext } from '@playwright/test';

import { API_URL_STORAGE_KEY } from '@/dev/storageKeys';

export const PREVIEW_URL = 'http://afterlisten.localhost';

const BUILD_DIRECTORY = path.join(__dirname, '../../dev/dist');

/** Serves the preview build without a network, so it also starts offline, as an installed app does. */
export async function installPreview(context: BrowserContext, apiUrl: string): Promise<void> {
  await context.route(`${PREVIEW_URL}/**`, (route) => {
    const pathname = decodeURIComponent(new URL(route.request().url()).pathname);
    return route.fulfill({
      path: path.join(BUILD_DIRECTORY, path.extname(pathname) ? pathname : 'index.html'),
    });
  });
  // Chromium treats a fulfilled page as public, and would block its requests to loopback.
  await context.grantPermissions(['local-network-access']);
  await context.addInitScript(
    ({ origin, key, value }) => {
      if (location.origin === origin) localStorage.setItem(key, value);
    },
    { origin: PREVIEW_URL, key: API_URL_STORAGE_KEY, value: apiUrl },
  );
}
