import { useMutation } from '@tanstack/react-query';

import { getErrorBody } from '@/services/api/errors';
import { signInWithGoogle } from '@/services/api/generated';
import { useDependencies } from '@/services/platform/dependencies';
import { hideToast, showSignInToast } from '@/services/platform/toasts';
import { setSession } from '@/stores/sessionStore';

export function useSignIn() {
  const { requestGoogleIdToken } = useDependencies();
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const idToken = await requestGoogleIdToken();
      if (idToken === null) return;
      const { data } = await signInWithGoogle({ body: { id_token: idToken } });
      setSession({ token: data.session_token, userId: data.user_id, hasProfile: data.has_profile });
    },
    onMutate: hideToast,
    onError: () => showSignInToast('error', 'Sign-in failed, try again'),
  });
  return {
    signIn: () => mutate(),
    isSigningIn: isPending,
    isSuspended: getErrorBody(error)?.code === 'account_suspended',
  };
}
