import { useMutation } from '@tanstack/react-query';

import { useAccount } from '@/hooks/account/useAccount';
import { getErrorMessage } from '@/services/api/errors';
import { exportData } from '@/services/api/generated';
import { useDependencies } from '@/services/platform/dependencies';
import { hideToast, showToast } from '@/services/platform/toasts';
import { isSignedInAs } from '@/stores/sessionStore';

const EXPORT_TIMEOUT_MS = 2 * 60_000;
const MIME_TYPES = { csv: 'text/csv', json: 'application/json' };

export function useExport(format: keyof typeof MIME_TYPES) {
  const { userId } = useAccount();
  const { shareFile } = useDependencies();
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      // Decoding to text would drop the byte order mark, which spreadsheets need for accents.
      const { data }: { data: unknown } = await exportData({
        query: { format },
        responseType: 'arraybuffer',
        timeout: EXPORT_TIMEOUT_MS,
      });
      // After a sign-out, the account's data must not be written to the phone or shared.
      if (!isSignedInAs(userId)) return;
      await shareFile({
        name: `afterlisten.${format}`,
        mimeType: MIME_TYPES[format],
        content: data as ArrayBuffer,
      });
    },
    onMutate: hideToast,
    onError: (error) => showToast('error', getErrorMessage('Couldn’t export your data', error)),
  });
  return { shareExport: () => mutate(), isExporting: isPending };
}
