import { useQuery } from '@tanstack/react-query';

import { getTasteMatch } from '@/services/api/generated';

import { createQuery } from './queryHelpers';

export const TASTE_MATCH_KEY = ['taste-match'];

export function useTasteMatch(userId: string) {
  return useQuery(
    createQuery([...TASTE_MATCH_KEY, userId], 'recent', (signal) =>
      getTasteMatch({ path: { user_id: userId }, signal }),
    ),
  );
}
