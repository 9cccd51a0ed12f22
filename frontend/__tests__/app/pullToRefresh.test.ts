import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { advanceTime, launchApp, storeSession } from '../support/app';
import { buildEpisode, buildLogEntry } from '../support/builders';
import { getRequests, setResponse } from '../support/network';

function getRefreshControl() {
  return screen.UNSAFE_getAllByType(RefreshControl).at(-1)!;
}

async function pullToRefresh() {
  act(() => getRefreshControl().props.onRefresh());
  await advanceTime(1000);
}

beforeEach(() => storeSession());

describe.each([
  { path: '/', route: 'GET /feed' },
  { path: '/user/user-2/history', route: 'GET /users/user-2/logs' },
])('on $path', ({ path, route }) => {
  function setLoggedEpisode(episodeId: number) {
    setResponse(route, { body: { items: [buildLogEntry(episodeId)], next_cursor: null } });
  }

  beforeEach(async () => {
    setLoggedEpisode(1);
    launchApp(path);
    await screen.findByText('Episode 1');
  });

  it('replaces the rows', async () => {
    setLoggedEpisode(2);

    await pullToRefresh();

    expect(screen.getByText(/^Episode \d$/)).toHaveTextContent('Episode 2');
  });

  it('keeps the rows and ends its spinner when the request fails', async () => {
    setResponse(route, { status: 500, body: {} });

    await pullToRefresh();

    expect(screen.getByText('Episode 1')).toBeOnTheScreen();
    expect(getRefreshControl().props.refreshing).toBe(false);
  });
});

it.each(['/catalog/episodes/1', '/episodes/1/summary', '/episodes/1/reviews'])(
  'requests %s again on Episode',
  async (path) => {
    setResponse('GET /catalog/episodes/1', { body: buildEpisode(1) });
    launchApp('/episode/1');
    await screen.findByRole('button', { name: 'Log' });
    await advanceTime(100);
    const requestCount = getRequests(`GET ${path}`).length;

    await pullToRefresh();

    expect(getRequests(`GET ${path}`)).toHaveLength(requestCount + 1);
  },
);
