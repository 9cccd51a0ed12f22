import { act, screen, waitFor } from '@testing-library/react-native';

import { setSession } from '@/stores/sessionStore';

import { advanceTime, launchApp, pressButton, storeSession } from '../support/app';
import { buildEpisode } from '../support/builders';
import { getRequests, setResponse } from '../support/network';

const MAX_RETRY_DELAY_MS = 60_000;

async function signInAsOtherUser() {
  await act(async () => setSession({ token: 'other-token', userId: 'user-2', hasProfile: true }));
  await advanceTime(MAX_RETRY_DELAY_MS);
}

beforeEach(async () => {
  storeSession();
  setResponse('GET /catalog/episodes/1', { body: buildEpisode(1) });
  launchApp('/episode/1');
  await screen.findByRole('button', { name: 'Log' });
});

it('does not send a saved log as the next account', async () => {
  await pressButton('Log');
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).toBeNull());

  await signInAsOtherUser();

  expect(getRequests('PUT /logs/1')).toEqual([]);
});

it('does not send the second tap on a toggle as the next account', async () => {
  setResponse('PUT /listen-later/1', { body: {} });
  await pressButton('Add to Listen later');
  await pressButton('Remove from Listen later');

  await signInAsOtherUser();

  expect(getRequests('PUT /listen-later/1')).toHaveLength(1);
  expect(getRequests('DELETE /listen-later/1')).toEqual([]);
});
