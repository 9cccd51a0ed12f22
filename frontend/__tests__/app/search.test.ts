import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, launchApp, storeSession } from '../support/app';
import { getRequests, setResponse, stallOtherRoutes } from '../support/network';

const DEBOUNCE_MS = 400;
const CATALOG_TIMEOUT_MS = 8000;
const PODCAST = { id: 1, title: 'Night Kitchen', author: 'Ada', image_url: null };
const PODCAST_PAGE = { items: [PODCAST], next_cursor: null };

async function enterQuery() {
  fireEvent.changeText(screen.getByPlaceholderText('Podcasts or people'), 'night');
  await advanceTime(DEBOUNCE_MS);
  await advanceTime(1);
}

beforeEach(async () => {
  storeSession();
  stallOtherRoutes();
  setResponse('GET /catalog/search/episodes', { body: { items: [], next_cursor: null } });
  launchApp('/search');
  await screen.findByRole('heading', { name: 'Search' });
});

it('requests no cached matches when the catalog answers within a second', async () => {
  setResponse('GET /catalog/search', { body: PODCAST_PAGE, delayMs: 500 });
  await enterQuery();

  await advanceTime(600);
  await advanceTime(CATALOG_TIMEOUT_MS);

  expect(getRequests('GET /catalog/search')).toMatchObject([{ query: '?q=night' }]);
});

it('keeps the cached matches when a slow search fails', async () => {
  const body = { code: 'catalog_unavailable' };
  setResponse('GET /catalog/search', { status: 502, body, delayMs: CATALOG_TIMEOUT_MS });
  await enterQuery();
  setResponse('GET /catalog/search', { body: PODCAST_PAGE });
  await advanceTime(1000);
  await screen.findByText('Still searching…');

  await advanceTime(CATALOG_TIMEOUT_MS);

  expect(screen.getByText('Night Kitchen')).toBeOnTheScreen();
  expect(screen.queryByText('Still searching…')).toBeNull();
});
