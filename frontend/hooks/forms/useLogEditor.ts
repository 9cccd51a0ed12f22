import { zodResolver } from '@hookform/resolvers/zod';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { useAccount } from '@/hooks/account/useAccount';
import { useViewerLog } from '@/hooks/account/useOutbox';
import type { EpisodeListItem, LogWrite } from '@/services/api/generated';
import {
  buildFormValues,
  buildLogWrite,
  getChangedValues,
  logFormSchema,
  type LogFormValues,
} from '@/services/logs/logForm';
import { useDependencies } from '@/services/platform/dependencies';
import { hideToast, showToast } from '@/services/platform/toasts';
import { updateClock } from '@/stores/clockStore';
import { formatIsoDate } from '@/utils/dates';

import { useModalExit } from './useModalExit';

export function useLogEditor(episode: EpisodeListItem) {
  const { outbox, drafts } = useAccount();
  const { confirmAction } = useDependencies();
  const log = useViewerLog(episode);
  const [openedOn] = useState(() => formatIsoDate(new Date()));
  // Just after midnight, the app's clock can still be on the day before `openedOn`.
  useEffect(() => updateClock(), []);
  const [restoredDraft] = useState(() => drafts.store.getState()[episode.id]);

  const savedValues = buildFormValues(log, openedOn);
  const { control, handleSubmit, subscribe } = useForm<LogFormValues>({
    resolver: zodResolver(logFormSchema),
    // A log that arrives from the server while the editor is open fills the untouched fields.
    values: { ...savedValues, ...restoredDraft },
    resetOptions: { keepDirtyValues: true },
  });

  function hasChanges(values: Partial<LogFormValues>): boolean {
    return Object.keys(getChangedValues(savedValues, values)).length > 0;
  }

  const { isClosing, closeModal } = useModalExit(
    hasChanges(useWatch({ control })),
    () => void drafts.deleteDraft(episode.id),
  );

  const storeDraft = useEffectEvent((values: LogFormValues) => {
    if (isClosing()) return;
    // A new log's default date is stored too, because the draft may be restored on another day.
    const draft = {
      ...(!log && { listened_on: values.listened_on }),
      ...getChangedValues(savedValues, values),
    };
    if (hasChanges(values)) void drafts.saveDraft(episode.id, draft);
    else void drafts.deleteDraft(episode.id);
  });
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => storeDraft(values) }),
    [subscribe],
  );

  async function submitWrite(write: LogWrite | null) {
    hideToast();
    try {
      await outbox.enqueueLogWrite(episode, write);
    } catch {
      showToast('error', 'Couldn’t save on this phone. Free up some storage and try again.');
      return;
    }
    closeModal();
    void drafts.deleteDraft(episode.id);
    void notificationAsync(NotificationFeedbackType.Success);
  }

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: 'Delete this log?',
      message: 'Your rating and review of this episode are removed.',
      confirmTitle: 'Delete',
    });
    if (isConfirmed) await submitWrite(null);
  }

  return {
    control,
    hasLog: log !== null,
    isDraftRestored: restoredDraft !== undefined,
    saveLog: handleSubmit((values) => submitWrite(buildLogWrite(log, values))),
    confirmDeletion,
  };
}
