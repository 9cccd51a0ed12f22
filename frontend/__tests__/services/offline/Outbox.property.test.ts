import * as fc from 'fast-check';

import type { LogRecord } from '@/services/api/generated';
import { openOutboxDatabase } from '@/services/offline/databases';

import { FakeLogServer, type NetworkState, restartOutbox } from './FakeLogServer';
import { buildEpisode, buildLog } from '../../support/builders';
import { deleteDatabaseFiles } from '../../support/sqlite';

const episodeId = fc.integer({ min: 1, max: 3 });
const durationMs = fc.constantFrom(0, 10, 1000, 14_000);
const write = fc.record(
  {
    listened_on: fc.constantFrom('2026-12-31', '2027-01-01'),
    rating: fc.constantFrom(null, 1, 7.5, 10),
    review: fc.option(fc.string({ unit: 'grapheme', minLength: 1 })),
    favorite: fc.boolean(),
  },
  { requiredKeys: ['listened_on'] },
);
const network = fc.constantFrom<NetworkState>('online', 'offline', 'losingResponses');

const anyStep = fc.oneof(
  { weight: 3, arbitrary: fc.record({ type: fc.constant('save'), episodeId, write }) },
  fc.record({ type: fc.constant('delete'), episodeId }),
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constant('changeNetwork'), network, latencyMs: durationMs }),
  },
  fc.record({ type: fc.constant('wait'), durationMs }),
  fc.record({ type: fc.constant('flush') }),
  fc.record({ type: fc.constant('restart') }),
);
const anySteps = fc.array(anyStep, { maxLength: 40, size: 'max' });

beforeEach(async () => {
  // SQLite's WebAssembly loads with real timers.
  await openOutboxDatabase();
  jest.useFakeTimers();
  // Without the retry jitter, the seed alone determines a run.
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('always ends with the server holding the last intent for each episode', async () => {
  const property = fc.asyncProperty(anySteps, async (steps) => {
    deleteDatabaseFiles();
    const server = new FakeLogServer();
    const expectedLogs = new Map<number, LogRecord>();
    let outbox = await restartOutbox(server);

    for (const step of steps) {
      switch (step.type) {
        case 'save':
          await outbox.enqueueLogWrite(buildEpisode(step.episodeId), step.write);
          expectedLogs.set(
            step.episodeId,
            buildLog({ ...expectedLogs.get(step.episodeId), ...step.write }),
          );
          break;
        case 'delete':
          await outbox.enqueueLogWrite(buildEpisode(step.episodeId), null);
          expectedLogs.delete(step.episodeId);
          break;
        case 'changeNetwork':
          server.network = step.network;
          server.latencyMs = step.latencyMs;
          break;
        case 'wait':
          await jest.advanceTimersByTimeAsync(step.durationMs);
          break;
        case 'flush':
          void outbox.flushEntries();
          break;
        case 'restart':
          outbox = await restartOutbox(server);
          break;
      }
    }

    server.network = 'online';
    void outbox.flushEntries();
    await jest.runAllTimersAsync();
    expect(server.logs).toEqual(expectedLogs);
    expect((await restartOutbox(server)).entries).toEqual([]);
  });

  await fc.assert(property, { seed: 20270109, numRuns: 150 });
});
