import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { getErrorMessage } from '@/services/api/errors';
import { createReport, type ReportCreate } from '@/services/api/generated';
import { hideToast, showToast } from '@/services/platform/toasts';

import { useModalExit } from './useModalExit';

export type ReportReason = ReportCreate['reason'];

export function useReportForm(userId: string, logId: string | undefined) {
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [details, setDetails] = useState('');
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: (body: ReportCreate) => createReport({ body }),
    onMutate: hideToast,
    onError: (error) => showToast('error', getErrorMessage('Couldn’t send the report', error)),
  });
  useModalExit(details.trim() !== '' && !isSuccess);

  function sendReport() {
    if (reason) mutate({ user_id: userId, log_id: logId, reason, details });
  }

  return {
    reason,
    setReason,
    details,
    setDetails,
    sendReport,
    isSending: isPending,
    isSent: isSuccess,
  };
}
