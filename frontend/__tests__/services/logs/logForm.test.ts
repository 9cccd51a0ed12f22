import { buildFormValues, buildLogWrite, type LogFormValues } from '@/services/logs/logForm';
import { applyLogWrite, type LogValues, mergeLogWrites } from '@/services/logs/logWrites';

import { buildLog, LISTENED_ON } from '../../support/builders';

const ENTRY = { id: 7, queuedAt: '2027-01-06T08:00:00Z' };
const SHOWN_LOG = buildLog({ rating: 6, review: 'Shown text' });

function editLog(log: LogValues | null, changes: Partial<LogFormValues>) {
  return buildLogWrite(log, { ...buildFormValues(log, LISTENED_ON), ...changes });
}

it('keeps the date and review that another device changed meanwhile', () => {
  const storedLog = buildLog({ listened_on: '2027-01-08', review: 'Newer text' });
  const write = editLog(SHOWN_LOG, { rating: 9 });
  expect(applyLogWrite(storedLog, { ...ENTRY, write })).toEqual({ ...storedLog, rating: 9 });
});

it('saves the shown review when another device deleted the log meanwhile', () => {
  const write = editLog(SHOWN_LOG, { rating: 9 });
  expect(applyLogWrite(null, { ...ENTRY, write })?.review).toBe('Shown text');
});

it('treats whitespace in a new log as no change to an unseen review', () => {
  const write = editLog(null, { review: ' \n' });
  expect(applyLogWrite(SHOWN_LOG, { ...ENTRY, write })?.review).toBe('Shown text');
});

it('keeps the change of an unsent edit through a second edit', () => {
  const firstWrite = editLog(SHOWN_LOG, { rating: 9 });
  const secondWrite = editLog({ ...SHOWN_LOG, rating: 9 }, { favorite: true });
  const write = mergeLogWrites(firstWrite, secondWrite);
  expect(applyLogWrite(SHOWN_LOG, { ...ENTRY, write })).toMatchObject({
    rating: 9,
    favorite: true,
  });
});

it('clears the spoiler flag together with the review', () => {
  expect(editLog({ ...SHOWN_LOG, spoiler: true }, { review: '' }).spoiler).toBe(false);
});
