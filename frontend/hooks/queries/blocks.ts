import { useMutation, useQueryClient } from '@tanstack/react-query';

import { getErrorMessage } from '@/services/api/errors';
import {
  blockUser,
  listBlockedUsers,
  unblockUser,
  type UserSummary,
} from '@/services/api/generated';
import type { Page } from '@/services/api/pages';
import {
  isRefetchable,
  restartRunningFetches,
  updateCachedObjects,
} from '@/services/api/queryClient';
import { useDependencies } from '@/services/platform/dependencies';
import { hideToast, showToast } from '@/services/platform/toasts';

import { createPagedQuery, usePagedQuery } from './queryHelpers';

/** The fields by which a list item can be a user, their log or their activity. */
type ListItem = { id: unknown; user_id?: string; actor?: UserSummary };

export function useBlockedUsers() {
  return usePagedQuery(
    createPagedQuery(['blocks'], 'recent', (cursor, signal) =>
      listBlockedUsers({ query: { cursor }, signal }),
    ),
  );
}

export function useBlock(user: UserSummary) {
  const queryClient = useQueryClient();
  const { confirmAction } = useDependencies();

  function removeUserFromCachedLists() {
    updateCachedObjects(
      queryClient,
      (object): object is Page<ListItem> => 'next_cursor' in object,
      (page) => ({
        ...page,
        items: page.items.filter(
          (item) => ![item.id, item.user_id, item.actor?.id].includes(user.id),
        ),
      }),
    );
  }

  const { mutate, isPending } = useMutation({
    mutationFn: (isBlocked: boolean) =>
      (isBlocked ? blockUser : unblockUser)({ path: { user_id: user.id } }),
    onSuccess(_, isBlocked) {
      restartRunningFetches(queryClient);
      // After an unblock, the only list that holds the user is the list of blocked people.
      removeUserFromCachedLists();
      void queryClient.invalidateQueries({ predicate: isRefetchable });
      showToast('success', `${isBlocked ? 'Blocked' : 'Unblocked'} ${user.handle}`);
    },
    onMutate: hideToast,
    onError: (error, isBlocked) =>
      showToast(
        'error',
        getErrorMessage(`Couldn’t ${isBlocked ? 'block' : 'unblock'} ${user.handle}`, error),
      ),
  });

  async function confirmBlock() {
    const isConfirmed = await confirmAction({
      title: `Block ${user.handle}?`,
      message:
        'You won’t see each other’s logs or profiles, and you’ll stop following each other. They aren’t told.',
      confirmTitle: 'Block',
    });
    if (isConfirmed) mutate(true);
  }

  return { confirmBlock, removeBlock: () => mutate(false), isPending };
}
