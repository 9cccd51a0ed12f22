import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '@/services/api/errors';
import { deleteAccount } from '@/services/api/generated';
import { useDependencies } from '@/services/platform/dependencies';
import { hideToast, showSignInToast, showToast } from '@/services/platform/toasts';
import { setSession } from '@/stores/sessionStore';

/** An account without a profile has no data on the phone, and so no `eraseData`. */
export function useDeleteAccount(eraseData?: () => Promise<void>) {
  const { confirmAction } = useDependencies();
  const { mutate, isPending } = useMutation({
    mutationFn: () => deleteAccount(),
    async onSuccess() {
      try {
        await eraseData?.();
      } finally {
        setSession(null);
      }
      showSignInToast('success', 'Your account was deleted');
    },
    onMutate: hideToast,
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
