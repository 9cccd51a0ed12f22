import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { UserProfile } from '@/services/api/generated';

import { pressAlertButton } from '../support/alerts';
import { advanceTime, launchApp, selectTab, storeSession } from '../support/app';
import { getRequests, setResponse } from '../support/network';

jest.mock('expo-haptics');

const PAST_STALE_TIME_MS = 31_000;
const EMPTY_PAGE = { items: [], next_cursor: null };

function setProfile(values: Partial<UserProfile> = {}) {
  const body: UserProfile = {
    id: 'user-2',
    handle: 'maya',
    display_name: 'Maya',
    bio: null,
    created_at: '2024-01-05T05:00:00Z',
    log_count: 0,
    follower_count: 0,
    following_count: 0,
    follows_viewer: false,
    is_blocked: false,
    is_followed: false,
    ...values,
  };
  setResponse(`GET /users/${body.id}`, { body });
}

async function openProfile() {
  launchApp();
  await screen.findByText('Follow people to see their logs');
  act(() => router.push('/user/user-2'));
  await screen.findByRole('button', { name: '0 followers' });
}

beforeEach(() => {
  storeSession();
  setProfile();
  setResponse('GET /feed', { body: EMPTY_PAGE });
  setResponse('GET /users/user-2/logs', { body: EMPTY_PAGE });
});

describe('returning to a screen', () => {
  it('refetches stale data after another tab', async () => {
    await openProfile();
    await selectTab('Search');
    await advanceTime(PAST_STALE_TIME_MS);
    setProfile({ follower_count: 2 });

    await selectTab('Feed');

    expect(await screen.findByRole('button', { name: '2 followers' })).toBeOnTheScreen();
  });

  it('keeps the row of a person who was just unfollowed', async () => {
    const row = { id: 'user-3', handle: 'noor', display_name: 'Noor', is_followed: true };
    setResponse('GET /users/user-1/following', { body: { ...EMPTY_PAGE, items: [row] } });
    setResponse('DELETE /follows/user-3', { body: {} });
    launchApp('/user/user-1/following');
    fireEvent.press(await screen.findByText('Unfollow'));
    setResponse('GET /users/user-1/following', { body: EMPTY_PAGE });
    await selectTab('Search');

    await selectTab('Feed');

    expect(screen.getByText('Noor')).toBeOnTheScreen();
  });

  it('does not refetch the rows of Feed', async () => {
    await openProfile();
    await advanceTime(PAST_STALE_TIME_MS);
    const requestCount = getRequests('GET /feed').length;

    act(() => router.back());
    await advanceTime(100);

    expect(getRequests('GET /feed')).toHaveLength(requestCount);
  });
});

it('hides the error of a failed follow when the user tries again', async () => {
  await openProfile();
  fireEvent.press(screen.getByText('Follow'));
  await screen.findByText(/^Couldn’t follow/);
  setResponse('POST /follows/user-2', 'never');

  fireEvent.press(screen.getByText('Follow'));

  expect(screen.queryByText(/^Couldn’t follow/)).not.toBeOnTheScreen();
});

it('keeps the screen behind Edit Profile open when a save ends after Discard', async () => {
  setProfile({ id: 'user-1', display_name: 'Old name' });
  setResponse('PATCH /me', { body: { id: 'user-1', display_name: 'New name', bio: null } });
  await openProfile();
  act(() => router.push('/edit-profile'));
  fireEvent.changeText(await screen.findByDisplayValue('Old name'), 'New name');
  await advanceTime(100);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Cancel' })));
  await act(async () => pressAlertButton('Discard'));
  await advanceTime(100);

  expect(getRequests('PATCH /me')).toHaveLength(1);
  expect(screen.getByRole('button', { name: '0 followers' })).toBeOnTheScreen();
});
