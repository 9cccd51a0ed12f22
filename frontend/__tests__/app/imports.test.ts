import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { setSession } from '@/stores/sessionStore';

import { advanceTime, launchApp, pressButton, storeSession } from '../support/app';
import { buildImport } from '../support/builders';
import { getRequests, setResponse } from '../support/network';

const DELAY_MS = 5000;

async function openImport(status: 'preview' | 'running') {
  storeSession();
  setResponse('GET /imports/import-1', { body: buildImport({ status }) });
  launchApp('/imports/import-1');
  await screen.findByRole('heading', { name: 'Overcast import' });
}

describe('Discard', () => {
  beforeEach(async () => {
    const body = { removed_count: 0, kept_count: 0 };
    setResponse('DELETE /imports/import-1', { body, delayMs: DELAY_MS });
    await openImport('preview');
    await pressButton('Discard');
  });

  it('closes the import', async () => {
    await advanceTime(DELAY_MS);

    expect(screen.queryByRole('heading', { name: 'Overcast import' })).toBeNull();
  });

  it('does not close a screen that was opened meanwhile', async () => {
    act(() => router.navigate('/activity'));

    await advanceTime(DELAY_MS);

    expect(screen.getByRole('heading', { name: 'Activity' })).toBeOnTheScreen();
  });

  it('removes the import from a screen that was opened again meanwhile', async () => {
    await pressButton('Back');
    act(() => router.navigate('/imports/import-1'));
    setResponse('GET /imports/import-1', { status: 404, body: { code: 'not_found' } });

    await advanceTime(2 * DELAY_MS);

    expect(screen.getByRole('heading', { name: 'Not available' })).toBeOnTheScreen();
  });
});

it('does not retry a rate-limited step as the next account', async () => {
  setResponse('POST /imports/import-1/advance', {
    status: 429,
    headers: { 'Retry-After': String(DELAY_MS / 1000) },
    body: { code: 'rate_limited' },
  });
  await openImport('running');
  await advanceTime(100);

  await act(async () => setSession(null));
  await act(async () => setSession({ token: 'other-token', userId: 'user-2', hasProfile: true }));
  await advanceTime(2 * DELAY_MS);

  expect(getRequests('POST /imports/import-1/advance')).toHaveLength(1);
});
