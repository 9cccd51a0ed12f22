import { type QueryClient, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { goBack } from '@/hooks/useAppNavigation';
import {
  getErrorBody,
  getErrorKind,
  getErrorMessage,
  getRetryAfterMs,
} from '@/services/api/errors';
import {
  advanceImport,
  confirmImport,
  createImport,
  getImport,
  type ImportDetail,
  listImports,
  listUnmatchedRows,
  undoImport,
} from '@/services/api/generated';
import { isRefetchable } from '@/services/api/queryClient';
import { useDependencies } from '@/services/platform/dependencies';
import { showToast } from '@/services/platform/toasts';
import { formatCount, joinDetails } from '@/utils/format';

import { createPagedQuery, createQuery, usePagedQuery } from './queryHelpers';

const UPLOAD_TIMEOUT_MS = 10 * 60_000;
// One step waits for up to three paced catalog requests.
const STEP_TIMEOUT_MS = 2 * 60_000;

const IMPORT_LIST_QUERY = createPagedQuery(['imports'], 'none', (cursor, signal) =>
  listImports({ query: { cursor }, signal }),
);

function createImportQuery(importId: string) {
  return createQuery(['import', importId, 'detail'], 'none', (signal) =>
    getImport({ path: { import_id: importId }, signal }),
  );
}

function storeImport(queryClient: QueryClient, detail: ImportDetail): void {
  queryClient.setQueryData(createImportQuery(detail.id).queryKey, detail);
  void queryClient.invalidateQueries({ queryKey: IMPORT_LIST_QUERY.queryKey });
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

export function useImportUpload() {
  const queryClient = useQueryClient();
  const { pickFileForUpload } = useDependencies();
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const form = await pickFileForUpload('file');
      if (!form) return;
      form.append('time_zone', Intl.DateTimeFormat().resolvedOptions().timeZone);
      // The generated serializer accepts only a Blob, so the form is sent as it is.
      const { data } = await createImport({
        body: form as never,
        bodySerializer: null,
        timeout: UPLOAD_TIMEOUT_MS,
      });
      storeImport(queryClient, data);
      router.navigate(`/imports/${data.id}`);
    },
  });
  // The server words its refusal of a file for the user.
  const refusalMessage =
    getErrorKind(error) === 'refused' ? getErrorBody(error)?.message : undefined;
  return {
    uploadFile: () => mutate(),
    isUploading: isPending,
    errorMessage: error && (refusalMessage ?? getErrorMessage('Couldn’t upload the file', error)),
  };
}

export function useImportConfirmation(importId: string) {
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: (podcastIds: string[]) =>
      confirmImport({ path: { import_id: importId }, body: { podcast_ids: podcastIds } }),
    onSuccess: ({ data }) => storeImport(queryClient, data),
    onError: (error) => showToast('error', getErrorMessage('Couldn’t start the import', error)),
  });
  return { startImport: mutate, isStarting: isPending };
}

/** Imports one podcast after another while the caller is mounted, and stops at an error. */
export function useImportRunner(importId: string) {
  const queryClient = useQueryClient();
  const { mutate, data, status, error } = useMutation({
    mutationFn: async () =>
      (await advanceImport({ path: { import_id: importId }, timeout: STEP_TIMEOUT_MS })).data,
    retry: (_, failure) => getRetryAfterMs(failure) !== undefined,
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
      if (summary.status === 'completed')
        void queryClient.invalidateQueries({ predicate: isRefetchable });
    },
  });

  const needsNextStep = status === 'idle' || data?.summary.status === 'running';
  useEffect(() => {
    if (needsNextStep) mutate();
  }, [data, mutate, needsNextStep]);

  return { error, resumeImport: () => mutate() };
}

/** Discards a preview, or undoes an import that has started. */
export function useImportRemoval({ id, status }: ImportDetail) {
  const queryClient = useQueryClient();
  const { confirmAction } = useDependencies();
  const { mutate, isPending } = useMutation({
    mutationFn: () => undoImport({ path: { import_id: id }, timeout: STEP_TIMEOUT_MS }),
    onSuccess({ data: { removed_count, kept_count } }) {
      goBack();
      void queryClient.invalidateQueries({
        predicate: (query) => isRefetchable(query) && !query.queryKey.includes(id),
      });
      if (status === 'preview') return;
      showToast(
        'success',
        joinDetails(
          `Removed ${formatCount(removed_count, 'log')}`,
          kept_count > 0 && `Kept ${formatCount(kept_count, 'edited log')}`,
        ),
      );
    },
    onError: (error) => showToast('error', getErrorMessage('Couldn’t remove the import', error)),
  });

  async function removeImport() {
    const isConfirmed =
      status === 'preview' ||
      (await confirmAction({
        title: 'Undo this import?',
        message: 'The logs it added are removed, except those you’ve edited since.',
        confirmTitle: 'Undo',
      }));
    if (isConfirmed) mutate();
  }

  return { removeImport, isRemoving: isPending };
}
