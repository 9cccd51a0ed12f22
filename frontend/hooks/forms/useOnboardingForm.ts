import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import * as z from 'zod/mini';

import { createQuery } from '@/hooks/queries/queryHelpers';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { getErrorBody, getErrorMessage } from '@/services/api/errors';
import {
  checkHandleAvailability,
  createProfile,
  type ProfileCreate,
} from '@/services/api/generated';
import { MAX_HANDLE_LENGTH } from '@/services/api/limits';
import { hideToast, showToast } from '@/services/platform/toasts';
import { getSession, setSession } from '@/stores/sessionStore';

import { displayNameSchema, handleSchema } from './profileFields';

const HANDLE_TAKEN_MESSAGE = 'That handle is taken. Try another.';

const onboardingSchema = z.object({ handle: handleSchema, display_name: displayNameSchema });

function createHandleQuery(handle: string) {
  return createQuery(['handle', handle], 'none', (signal) =>
    checkHandleAvailability({ path: { handle }, signal }),
  );
}

function useHandleStatus(handle: string): 'unknown' | 'checking' | 'available' | 'taken' {
  const isValid = handleSchema.safeParse(handle).success;
  const isSettled = useDebouncedValue(handle) === handle;
  const { data, isError } = useQuery({
    ...createHandleQuery(handle),
    enabled: isValid && isSettled,
  });
  if (!isValid || isError) return 'unknown';
  if (!data) return 'checking';
  return data.available ? 'available' : 'taken';
}

export function useOnboardingForm() {
  const queryClient = useQueryClient();
  const { control, handleSubmit, setFocus, setValue } = useForm<ProfileCreate>({
    resolver: zodResolver(onboardingSchema),
    mode: 'onChange',
    defaultValues: { handle: '', display_name: '' },
  });
  const { isValid, touchedFields } = useFormState({ control });
  const handle = useWatch({ control, name: 'handle' });
  const handleStatus = useHandleStatus(handle);

  // The display name follows the handle until the user has been in its field.
  const isNameTouched = touchedFields.display_name ?? false;
  useEffect(() => {
    if (isNameTouched || handle.length > MAX_HANDLE_LENGTH) return;
    setValue('display_name', handle, { shouldValidate: handle.trim() !== '' });
  }, [handle, isNameTouched, setValue]);

  const { mutate, isPending } = useMutation({
    mutationFn: (body: ProfileCreate) => createProfile({ body }),
    onSuccess() {
      const session = getSession();
      setSession(session && { ...session, hasProfile: true });
    },
    onMutate: hideToast,
    onError(error, body) {
      if (getErrorBody(error)?.field === 'handle')
        queryClient.setQueryData(createHandleQuery(body.handle).queryKey, { available: false });
      else showToast('error', getErrorMessage('Couldn’t save your profile', error));
    },
  });

  return {
    control,
    handleStatus,
    handleError: handleStatus === 'taken' ? HANDLE_TAKEN_MESSAGE : undefined,
    canSave: isValid && handleStatus !== 'taken',
    isSaving: isPending,
    focusDisplayName: () => setFocus('display_name'),
    saveProfile: handleSubmit((values) => mutate(values)),
  };
}
