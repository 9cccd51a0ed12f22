import { expect, type Page } from '@playwright/test';

import { getButton, getHeading, getText } from '../../support/locators';
import { signInWithNewAccount } from '../../support/onboarding';
import { scrollToElement, waitUntilLoaded } from '../rendering';
import { failRequests, overrideFields } from '../responses';
import { openScreen, type Scenes } from '../sceneContext';

async function enterHandle(page: Page, handle: string): Promise<void> {
  await signInWithNewAccount(page);
  await page.getByRole('textbox', { name: 'Display name' }).fill('Pod Fan');
  await page.getByRole('textbox', { name: 'Handle' }).fill(handle);
}

export const ACCOUNT_SCENES: Scenes = {
  async 'sign-in-initial'({ page }) {
    await page.goto('/');
    await waitUntilLoaded(page);
  },
  async 'sign-in-error'(context) {
    await failRequests(context, '/auth/google');
    await signInWithNewAccount(context.page);
    await expect(context.page.getByRole('alert')).toBeVisible();
  },
  async 'sign-in-suspended'(context) {
    await failRequests(context, '/auth/google', { status: 403, code: 'account_suspended' });
    await signInWithNewAccount(context.page);
    await expect(getText(context.page, /suspended/)).toBeVisible();
  },

  async 'onboarding-empty'({ page }) {
    await signInWithNewAccount(page);
    await expect(getButton(page, 'Save')).toBeVisible();
  },
  async 'onboarding-filled'({ page }) {
    await enterHandle(page, 'midnight_commuter_99');
    await expect(getText(page, /^Available/)).toBeVisible();
  },
  async 'onboarding-error'({ page }) {
    await enterHandle(page, 'Pod Fan!');
    await expect(page.getByRole('alert')).toBeVisible();
  },

  'settings-initial': (context) => openScreen(context, '/settings'),
  async 'settings-scrolled'(context) {
    await openScreen(context, '/settings');
    await scrollToElement(getHeading(context.page, 'About'));
  },
  'delete-account-initial': (context) => openScreen(context, '/settings/delete-account'),

  'unknown-link': (context) => openScreen(context, '/unknown'),
  async 'render-error'(context) {
    // A rating that is not a number makes the feed throw while it renders.
    await overrideFields(context, { rating: 'invalid' }, '/feed*');
    await openScreen(context, '/');
    await expect(getHeading(context.page, 'Afterlisten hit a problem')).toBeVisible();
  },
};
