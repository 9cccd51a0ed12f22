import { applyLogWrite, getLogCountDelta } from '@/services/logs/logWrites';

import { buildEpisode, buildLog, buildWrite } from '../../support/builders';

const ENTRY = { id: 7, queuedAt: '2027-01-06T08:00:00Z', write: buildWrite({ rating: 9 }) };

describe('applyLogWrite', () => {
  it('leaves the omitted fields of a new log empty', () => {
    expect(applyLogWrite(null, ENTRY)).toMatchObject({ rating: 9, review: null, favorite: false });
  });

  it('keeps the omitted fields of a stored log', () => {
    const storedLog = buildLog({ rating: 6, review: 'Stored text' });
    expect(applyLogWrite(storedLog, ENTRY)).toEqual({ ...storedLog, rating: 9 });
  });

  it('clears a field that the write sets to null', () => {
    const entry = { ...ENTRY, write: buildWrite({ review: null }) };
    expect(applyLogWrite(buildLog({ review: 'Stored text' }), entry)?.review).toBeNull();
  });

  it('returns no log for a delete', () => {
    expect(applyLogWrite(buildLog(), { ...ENTRY, write: null })).toBeNull();
  });
});

it.each([
  ['a new log', 1, null, buildLog()],
  ['an edit', 0, buildLog(), buildLog()],
  ['a delete', -1, buildLog(), null],
  ['a delete of an unsent log', 0, null, null],
])('counts %s as %i', (_, expectedDelta, viewer_log, log) => {
  expect(getLogCountDelta({ episode: buildEpisode(1, { viewer_log }), log })).toBe(expectedDelta);
});
