import { expect } from '@playwright/test';

import { signOut } from '@/services/api/generated';

import { launchApp, test } from './support/fixtures';
import { answerDialog, getButton, getText } from './support/locators';
import { getHandleField, openAccountChooser, signInWithNewAccount } from './support/onboarding';
import { createUniqueHandle } from './support/users';

test('cancelling sign-in stays on Sign-in without a message', async ({ page }) => {
  await openAccountChooser(page);

  await answerDialog(page, 'Cancel');

  await expect(getButton(page, 'Continue with Google')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a refused ID token shows the sign-in failure toast', async ({ page }) => {
  await page.route('**/dev/id-token', (route) => route.fulfill({ json: { id_token: 'invalid' } }));

  await signInWithNewAccount(page);

  await expect(page.getByRole('alert')).toHaveText('Sign-in failed, try again');
  await expect(getButton(page, 'Continue with Google')).toBeEnabled();
});

test('the toast of an ended session appears above the sign-in button', async ({ page, user }) => {
  await signOut({ client: user.client });

  await launchApp(page, user);

  await expect(page.getByRole('alert')).toHaveText('You were signed out');
  const toast = await page.getByRole('alert').boundingBox();
  const button = await getButton(page, 'Continue with Google').boundingBox();
  expect(toast!.y + toast!.height).toBeLessThan(button!.y);
});

test('a handle claimed after the availability check is reported on the field', async ({
  page,
  createUser,
}) => {
  const handle = createUniqueHandle();
  await signInWithNewAccount(page);
  await getHandleField(page).fill(handle);
  await expect(getText(page, /^Available/)).toBeVisible();
  await createUser(handle);

  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText('That handle is taken. Try another.');
  await page.getByRole('textbox', { name: 'Display name' }).fill('Another name');
  await expect(getButton(page, 'Save')).toBeDisabled();
});
