import { expect, type Route } from '@playwright/test';

import { launchApp, test } from './support/fixtures';
import { getButton, getHeading, getRegion, getRow, getText } from './support/locators';

test('a late response to an older query leaves the newer results', async ({ page, user }) => {
  await launchApp(page, user, '/search');
  const heldRoutes: Route[] = [];
  await page.route('**/catalog/search?q=kitchen', (route) => heldRoutes.push(route));
  await page.getByRole('searchbox').fill('kitchen');
  await expect.poll(() => heldRoutes.length).toBe(1);
  const abortedRequest = page.waitForEvent('requestfailed', (request) =>
    request.url().endsWith('search?q=kitchen'),
  );

  await page.getByRole('searchbox').fill('carrier wave');
  await abortedRequest;
  for (const route of heldRoutes) await route.fulfill({ response: await route.fetch() });

  await expect(getRegion(page, 'Podcasts').getByRole('article')).toHaveText([/Carrier Wave/]);
});

test('a search needs two characters and a pause of 400 ms', async ({ page, user }) => {
  await page.clock.install();
  await launchApp(page, user, '/search');
  await expect(page.getByRole('searchbox')).toBeVisible();
  await page.clock.pauseAt(Date.now() + 5000);
  const firstRequest = page.waitForRequest('**/catalog/search?*');

  for (const [text, pauseMs] of [
    ['h', 500],
    ['ha', 399],
    ['hi', 400],
  ] as const) {
    await page.getByRole('searchbox').fill(text);
    await page.clock.runFor(pauseMs);
  }

  expect((await firstRequest).url()).toMatch(/q=hi$/);
});

test('the Episodes section stays usable when podcast search fails', async ({ page, user }) => {
  await page.route('**/catalog/search?q=*', (route) =>
    route.fulfill({ status: 502, json: { code: 'catalog_unavailable' } }),
  );
  await launchApp(page, user, '/search');

  await page.getByRole('searchbox').fill('Priya Valderrama');

  await expect(getButton(getRegion(page, 'Podcasts'), 'Catalog unavailable, retry')).toBeVisible();
  await getRow(getRegion(page, 'Episodes'), "The modem's song").click();
  await expect(getHeading(page, "The modem's song, with Priya Valderrama")).toBeVisible();
});

test('cached matches show until a slow catalog answers', async ({ page, user }) => {
  const heldRoutes: Route[] = [];
  await page.route('**/catalog/search?q=carrier', (route) => heldRoutes.push(route));
  await launchApp(page, user, '/search');
  const podcasts = getRegion(page, 'Podcasts');

  await page.getByRole('searchbox').fill('carrier');

  await expect(getRow(podcasts, 'Carrier Wave')).toBeVisible();
  await expect(getText(podcasts, 'Still searching…')).toBeVisible();
  for (const route of heldRoutes) await route.continue();
  await expect(getText(podcasts, 'Still searching…')).toBeHidden();
});

test('a search shows "Nothing found" only once the catalog has answered', async ({
  page,
  user,
  server,
}) => {
  await server.setCatalogFault('error');
  await launchApp(page, user, '/search');

  await page.getByRole('searchbox').fill('no such podcast');

  await expect(getButton(page, 'Retry')).toBeVisible();
  await expect(getText(page, 'Catalog unavailable, retry')).toBeVisible();
  await expect(getText(page, 'Nothing found')).toBeHidden();
  await server.setCatalogFault('none');
  await getButton(page, 'Retry').click();
  await expect(getText(page, 'Nothing found')).toBeVisible();
});
