import { type QueryClient, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

import { useAccount } from '@/hooks/account/useAccount';
import { goBack } from '@/hooks/useAppNavigation';
import { getErrorMessage, getRetryAfterMs } from '@/services/api/errors';
import {
  advanceImport,
  confirmImport,
  getImport,
  type ImportDetail,
  listImports,
  listUnmatchedRows,
  skipPendingPodcasts,
  undoImport,
} from '@/services/api/generated';
import { isRefetchable } from '@/services/api/queryClient';
import { useDependencies } from '@/services/platform/dependencies';
import { hideToast, showToast } from '@/services/platform/toasts';
import { isSignedInAs } from '@/stores/sessionStore';
import { formatQuantity, joinDetails } from '@/utils/format';

import { createPagedQuery, createQuery, usePagedQuery } from './queryHelpers';

// One step waits for up to three paced catalog requests.
const STEP_TIMEOUT_MS = 2 * 60_000;
const MAX_STEP_RETRY_COUNT = 3;

const IMPORT_LIST_QUERY = createPagedQuery(['imports'], 'none', (cursor, signal) =>
  listImports({ query: { cursor }, signal }),
);

function createImportQuery(importId: string) {
  return createQuery(['import', importId, 'detail'], 'none', (signal) =>
    getImport({ path: { import_id: importId }, signal }),
  );
}

export function storeImport(queryClient: QueryClient, detail: ImportDetail): void {
  queryClient.setQueryData(createImportQuery(detail.id).queryKey, detail);
  void queryClient.invalidateQueries({ queryKey: IMPORT_LIST_QUERY.queryKey });
}

/** Logs appear in most queries, so all but those of the import itself become stale. */
function invalidateOtherQueries(queryClient: QueryClient, importId: string): void {
  void queryClient.invalidateQueries({
    predicate: (query) => isRefetchable(query) && !query.queryKey.includes(importId),
  });
}

export function useImports() {
  return usePagedQuery(IMPORT_LIST_QUERY);
}

export function useImport(importId: string) {
  return useQuery(createImportQuery(importId));
}

export function useUnmatchedRows(importId: string) {
  return usePagedQuery(
    createPagedQuery(['import', importId, 'unmatched'], 'none', (cursor, signal) =>
      listUnmatchedRows({ path: { import_id: importId }, query: { cursor }, signal }),
    ),
  );
}

export function useImportConfirmation(importId: string) {
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: (podcastIds: string[]) =>
      confirmImport({ path: { import_id: importId }, body: { podcast_ids: podcastIds } }),
    onSuccess: ({ data }) => storeImport(queryClient, data),
    onMutate: hideToast,
    onError: (error) => showToast('error', getErrorMessage('Couldn’t start the import', error)),
  });
  return { startImport: mutate, isStarting: isPending };
}

/** Imports one podcast after another while the caller is mounted, and stops at an error. */
export function useImportRunner(importId: string) {
  const queryClient = useQueryClient();
  const { userId } = useAccount();
  const { mutate, data, status, error } = useMutation({
    async mutationFn({ isResuming }: { isResuming: boolean }) {
      // A retry outlives the screen, and would be sent with the next account's token.
      if (!isSignedInAs(userId)) throw new Error(`User ${userId} is not signed in.`);
      // A failed step reorders the podcasts, and one whose response was lost completes a podcast.
      if (isResuming)
        await queryClient.fetchQuery({ ...createImportQuery(importId), staleTime: 0 });
      return (await advanceImport({ path: { import_id: importId }, timeout: STEP_TIMEOUT_MS }))
        .data;
    },
    retry: (failureCount, failure) =>
      failureCount < MAX_STEP_RETRY_COUNT && getRetryAfterMs(failure) !== undefined,
    retryDelay: (_, failure) => getRetryAfterMs(failure) ?? 0,
    onSuccess({ summary, podcast }) {
      queryClient.setQueryData(
        createImportQuery(importId).queryKey,
        (detail) =>
          detail && {
            ...summary,
            podcasts: detail.podcasts.map((item) => (item.id === podcast?.id ? podcast : item)),
          },
      );
      if (summary.status === 'completed') invalidateOtherQueries(queryClient, importId);
    },
  });

  const needsNextStep = status === 'idle' || data?.summary.status === 'running';
  useEffect(() => {
    if (needsNextStep) mutate({ isResuming: data === undefined });
  }, [data, mutate, needsNextStep]);

  // An import that is left unfinished has also added logs.
  useEffect(() => () => invalidateOtherQueries(queryClient, importId), [importId, queryClient]);

  return { error, resumeImport: () => mutate({ isResuming: true }) };
}

/** Completes a paused import without its pending podcasts. */
export function usePodcastSkipping({ id, podcasts }: ImportDetail) {
  const queryClient = useQueryClient();
  const { confirmAction } = useDependencies();
  const { mutate, isPending } = useMutation({
    mutationFn: () => skipPendingPodcasts({ path: { import_id: id }, timeout: STEP_TIMEOUT_MS }),
    onSuccess: ({ data }) => storeImport(queryClient, data),
    onMutate: hideToast,
    onError: (error) => showToast('error', getErrorMessage('Couldn’t finish the import', error)),
  });

  async function skipPodcasts() {
    const pendingCount = podcasts.filter((podcast) => podcast.status === 'pending').length;
    const isConfirmed = await confirmAction({
      title: `Finish without ${formatQuantity(pendingCount, 'podcast')}?`,
      message: 'To add the skipped episodes later, import the same file again.',
      confirmTitle: 'Finish',
    });
    if (isConfirmed) mutate();
  }

  return { skipPodcasts, isSkipping: isPending };
}

/** Discards a preview, or undoes an import that has started. */
export function useImportRemoval({ id, status }: ImportDetail) {
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const { confirmAction } = useDependencies();
  const { mutate, isPending } = useMutation({
    mutationFn: () => undoImport({ path: { import_id: id }, timeout: STEP_TIMEOUT_MS }),
    onSuccess({ data: { removed_count, kept_count } }) {
      invalidateOtherQueries(queryClient, id);
      // A screen of this import that stays open must not show it any more.
      if (!navigation.isFocused())
        void queryClient.resetQueries({ queryKey: createImportQuery(id).queryKey });
      if (status === 'preview') return;
      showToast(
        'success',
        joinDetails(
          `Removed ${formatQuantity(removed_count, 'log')}`,
          kept_count > 0 && `Kept ${formatQuantity(kept_count, 'edited log')}`,
        ),
      );
    },
    onMutate: hideToast,
    onError: (error) => showToast('error', getErrorMessage('Couldn’t remove the import', error)),
  });

  // The request can end after the user has left, and must not close the screen that is open then.
  function closeImport() {
    if (navigation.isFocused()) goBack();
  }

  async function removeImport() {
    const isConfirmed =
      status === 'preview' ||
      (await confirmAction({
        title: 'Undo this import?',
        message: 'The logs it added are removed, except those you’ve edited since.',
        confirmTitle: 'Undo',
      }));
    if (isConfirmed) mutate(undefined, { onSuccess: closeImport });
  }

  return { removeImport, isRemoving: isPending };
}
