import { openOutboxDatabase } from '@/services/offline/databases';
import { Drafts } from '@/services/offline/Drafts';

let drafts: Drafts;

async function openDrafts(userId: string) {
  const openedDrafts = new Drafts(await openOutboxDatabase(), userId);
  await openedDrafts.loadDrafts();
  return openedDrafts;
}

async function readStoredDrafts(userId = 'user-1') {
  return (await openDrafts(userId)).store.getState();
}

beforeEach(async () => {
  drafts = await openDrafts('user-1');
  await drafts.saveDraft(1, { review: 'S' });
});

it('stores the last of several overlapping saves', async () => {
  await Promise.all(['Sa', 'Sal', 'Salt'].map((review) => drafts.saveDraft(1, { review })));
  expect(await readStoredDrafts()).toEqual({ 1: { review: 'Salt' } });
});

it('hides a draft from another account', async () => {
  expect(await readStoredDrafts('user-2')).toEqual({});
});

it('deletes only the draft of the given episode', async () => {
  await drafts.saveDraft(2, { rating: 8 });
  await drafts.deleteDraft(1);
  expect(await readStoredDrafts()).toEqual({ 2: { rating: 8 } });
});

it('deletes all drafts of the account', async () => {
  await drafts.deleteAllDrafts();
  expect(await readStoredDrafts()).toEqual({});
});
