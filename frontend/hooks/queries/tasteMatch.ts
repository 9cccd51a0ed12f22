import { getTasteMatch } from '@/services/api/generated';

import { createQuery, useScreenQuery } from './queryHelpers';

export const TASTE_MATCH_KEY = ['taste-match'];

export function useTasteMatch(userId: string) {
  return useScreenQuery(
    createQuery([...TASTE_MATCH_KEY, userId], 'recent', (signal) =>
      getTasteMatch({ path: { user_id: userId }, signal }),
    ),
  );
}
