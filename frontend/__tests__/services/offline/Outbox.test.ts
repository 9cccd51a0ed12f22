import type { LogWrite } from '@/services/api/generated';
import { openOutboxDatabase } from '@/services/offline/databases';
import type { Outbox } from '@/services/offline/Outbox';

import { FakeLogServer, openOutbox, restartOutbox } from './FakeLogServer';
import {
  buildEpisode,
  buildHttpError,
  buildLog,
  buildWrite,
  TIMEOUT_ERROR,
} from '../../support/builders';

const MAX_RETRY_DELAY_MS = 60_000;
const REFUSAL = buildHttpError(422, 'invalid_input');

let server: FakeLogServer;
let outbox: Outbox;

beforeEach(async () => {
  server = new FakeLogServer();
  outbox = await openOutbox(server);
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

/** Null `values` delete the log. Returns after a request without latency has ended. */
async function enqueueWrite(episodeId: number, values: Partial<LogWrite> | null = {}) {
  await outbox.enqueueLogWrite(buildEpisode(episodeId), values && buildWrite(values));
  await jest.advanceTimersByTimeAsync(0);
}

function restoreNetwork() {
  server.network = 'online';
  return outbox.flushEntries();
}

function getStatuses() {
  return outbox.entries.map((entry) => entry.status);
}

describe('writes made offline', () => {
  beforeEach(() => {
    server.network = 'offline';
  });

  it('saves one log with the last values after an edit and a restart', async () => {
    await enqueueWrite(1, { rating: 6, review: 'First thoughts' });
    await enqueueWrite(1, { rating: 9 });
    outbox = await restartOutbox(server);
    await restoreNetwork();
    expect([...server.logs.values()]).toMatchObject([{ rating: 9, review: 'First thoughts' }]);
  });

  it('leaves no log after a save and a delete', async () => {
    await enqueueWrite(1);
    await enqueueWrite(1, null);
    await restoreNetwork();
    expect(server.logs.size).toBe(0);
  });

  it('does not restore the review of a log that was deleted and saved again', async () => {
    server.logs.set(1, buildLog({ review: 'Deleted text' }));
    await enqueueWrite(1, null);
    await enqueueWrite(1, { rating: 5 });
    await restoreNetwork();
    expect(server.logs.get(1)).toMatchObject({ rating: 5, review: null });
  });

  it('keeps a review that another device saved', async () => {
    server.logs.set(1, buildLog({ review: 'From the tablet' }));
    await enqueueWrite(1, { rating: 8 });
    await restoreNetwork();
    expect(server.logs.get(1)).toMatchObject({ rating: 8, review: 'From the tablet' });
  });

  it('sends episodes in the order of their last saves', async () => {
    for (const episodeId of [2, 3, 1, 2]) await enqueueWrite(episodeId);
    outbox = await restartOutbox(server);
    await restoreNetwork();
    expect([...server.logs.keys()]).toEqual([3, 1, 2]);
  });

  it('saves the other two of three writes when the second is refused', async () => {
    server.errorsByEpisodeId.set(2, REFUSAL);
    for (const episodeId of [1, 2, 3]) await enqueueWrite(episodeId);
    await restoreNetwork();
    expect([...server.logs.keys()]).toEqual([1, 3]);
  });

  it('hides them from another account', async () => {
    await enqueueWrite(1);
    expect((await openOutbox(server, 'user-2')).entries).toEqual([]);
  });

  it('sends nothing once the outbox is closed', async () => {
    await enqueueWrite(1);
    outbox.close();
    await restoreNetwork();
    expect(server.logs.size).toBe(0);
  });
});

describe('a write in flight', () => {
  beforeEach(async () => {
    server.latencyMs = 5000;
    await enqueueWrite(1, { rating: 6 });
  });

  it('becomes pending only after 3 s', async () => {
    await jest.advanceTimersByTimeAsync(2999);
    expect(getStatuses()).toEqual(['sending']);
    await jest.advanceTimersByTimeAsync(1);
    expect(getStatuses()).toEqual(['pending']);
  });

  it('is followed by an edit, even one that would arrive sooner', async () => {
    server.latencyMs = 0;
    await enqueueWrite(1, { rating: 9 });
    await jest.advanceTimersByTimeAsync(5000);
    expect(server.logs.get(1)?.rating).toBe(9);
  });

  it('becomes the stored log of a waiting edit, so that totals count the log once', async () => {
    await enqueueWrite(1, { rating: 9 });
    await jest.advanceTimersByTimeAsync(5000);
    const expectedEntries = [{ episode: { viewer_log: { rating: 6 } }, write: { rating: 9 } }];
    expect(outbox.entries).toMatchObject(expectedEntries);
    expect((await restartOutbox(server)).entries).toMatchObject(expectedEntries);
  });

  it('is not sent again by a flush', async () => {
    void outbox.flushEntries();
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
    expect(server.requestedEpisodeIds).toEqual([1]);
  });

  it('does not delay a save of another episode', async () => {
    server.latencyMs = 0;
    await enqueueWrite(2);
    expect([...server.logs.keys()]).toEqual([2]);
  });
});

describe('a failed write', () => {
  it.each([
    ['a timeout', TIMEOUT_ERROR],
    ['a 500', buildHttpError(500, 'internal_error')],
    ['a catalog outage', buildHttpError(502, 'catalog_unavailable')],
    ['a 401', buildHttpError(401, 'unauthenticated')],
    ['a 404 page from a proxy', buildHttpError(404)],
  ])('is retried on a timer after %s', async (_, error) => {
    server.errorsByEpisodeId.set(1, error);
    await enqueueWrite(1);
    expect(getStatuses()).toEqual(['pending']);
    server.errorsByEpisodeId.clear();
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
    expect(server.logs.has(1)).toBe(true);
  });

  it('is repeated unchanged after a lost response, which the server ignores', async () => {
    const handleWrite = jest.spyOn(server, 'handleWrite');
    const write = buildWrite({ rating: 7 });
    server.network = 'losingResponses';
    await enqueueWrite(1, write);
    await restoreNetwork();
    expect(handleWrite.mock.calls.map(([entry]) => entry.write)).toEqual([write, write]);
    expect(outbox.entries).toEqual([]);
  });

  it('does not block later writes while it keeps failing', async () => {
    server.network = 'offline';
    server.errorsByEpisodeId.set(1, TIMEOUT_ERROR);
    await enqueueWrite(1);
    await enqueueWrite(2);
    await restoreNetwork();
    expect([...server.logs.keys()]).toEqual([2]);
  });

  it('delays every request until its Retry-After has passed', async () => {
    server.errorsByEpisodeId.set(1, buildHttpError(429, 'rate_limited', { 'retry-after': '90' }));
    await enqueueWrite(1);
    server.errorsByEpisodeId.clear();
    await enqueueWrite(2);
    await outbox.flushEntries();
    await jest.advanceTimersByTimeAsync(89_999);
    expect(server.requestedEpisodeIds).toEqual([1]);
    await jest.advanceTimersByTimeAsync(1);
    expect([...server.logs.keys()]).toEqual([1, 2]);
  });

  it('is rejected when it cannot be stored, so that the editor stays open', async () => {
    await (await openOutboxDatabase()).runStatement('PRAGMA query_only = ON');
    await expect(enqueueWrite(1)).rejects.toThrow('readonly');
    expect(outbox.entries).toEqual([]);
  });
});

describe('a refused write', () => {
  beforeEach(async () => {
    server.errorsByEpisodeId.set(1, REFUSAL);
    await enqueueWrite(1, { review: 'Kept text' });
    server.errorsByEpisodeId.clear();
  });

  it('keeps its text and status after a restart', async () => {
    const { entries } = await restartOutbox(server);
    expect(entries).toMatchObject([{ status: 'refused', write: { review: 'Kept text' } }]);
  });

  it('is not retried', async () => {
    await outbox.flushEntries();
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
    expect(server.requestedEpisodeIds).toEqual([1]);
  });

  it('is sent with its text after an edit', async () => {
    await enqueueWrite(1, { rating: 8 });
    expect(server.logs.get(1)).toMatchObject({ rating: 8, review: 'Kept text' });
  });

  it('stays discarded after a restart', async () => {
    await outbox.removeEntry(outbox.entries[0]!.id);
    expect((await restartOutbox(server)).entries).toEqual([]);
  });
});
