import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '@/services/api/errors';
import { deleteAccount } from '@/services/api/generated';
import { useDependencies } from '@/services/platform/dependencies';
import { showToast } from '@/services/platform/toasts';
import { setSession } from '@/stores/sessionStore';

import { useAccount } from './useAccount';

export function useDeleteAccount() {
  const { confirmAction } = useDependencies();
  const { eraseData } = useAccount();
  const { mutate, isPending } = useMutation({
    mutationFn: () => deleteAccount(),
    async onSuccess() {
      await eraseData().finally(() => setSession(null));
      showToast('success', 'Your account was deleted');
    },
    onError: (error) => showToast('error', getErrorMessage('Couldn’t delete your account', error)),
  });

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: 'Delete your account for good?',
      message: 'This can’t be undone.',
      confirmTitle: 'Delete',
    });
    if (isConfirmed) mutate();
  }

  return { confirmDeletion, isDeleting: isPending };
}
