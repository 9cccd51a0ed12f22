import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useForm, useFormState } from 'react-hook-form';
import * as z from 'zod/mini';

import { createProfileQuery, updateCachedUser } from '@/hooks/queries/profiles';
import { getErrorMessage } from '@/services/api/errors';
import { type ProfileUpdate, updateMyProfile, type UserProfile } from '@/services/api/generated';
import { restartRunningFetches } from '@/services/api/queryClient';
import { hideToast, showToast } from '@/services/platform/toasts';

import { displayNameSchema } from './profileFields';
import { useModalExit } from './useModalExit';

const profileSchema = z.object({ display_name: displayNameSchema, bio: z.string() });

export function useProfileForm(profile: UserProfile) {
  const queryClient = useQueryClient();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(profileSchema),
    mode: 'onChange',
    values: { display_name: profile.display_name, bio: profile.bio ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty, isValid } = useFormState({ control });
  const { closeModal } = useModalExit(isDirty);

  const { mutate, isPending } = useMutation({
    mutationFn: (body: ProfileUpdate) => updateMyProfile({ body }),
    onSuccess({ data }) {
      restartRunningFetches(queryClient);
      queryClient.setQueryData(createProfileQuery(profile.id).queryKey, data);
      updateCachedUser(queryClient, profile.id, (user) => ({
        ...user,
        display_name: data.display_name,
      }));
      closeModal();
    },
    onMutate: hideToast,
    onError: (error) => showToast('error', getErrorMessage('Couldn’t save your profile', error)),
  });

  return {
    control,
    canSave: isValid,
    isSaving: isPending,
    saveProfile: handleSubmit((values) => mutate(values)),
  };
}
