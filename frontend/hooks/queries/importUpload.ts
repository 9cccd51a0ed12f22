import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router, useNavigation } from 'expo-router';
import { useState } from 'react';

import { getErrorBody, getErrorMessage } from '@/services/api/errors';
import { createImport, type ImportDetail } from '@/services/api/generated';
import { MAX_UPLOAD_BYTES, MAX_UPLOAD_MEGABYTES } from '@/services/api/limits';
import { useDependencies } from '@/services/platform/dependencies';
import type { PickedFile } from '@/services/platform/files';

import { storeImport } from './imports';

const UPLOAD_TIMEOUT_MS = 10 * 60_000;

class FileTooLargeError extends Error {}

async function sendFile(
  file: PickedFile,
  onProgress: (percent: number) => void,
): Promise<ImportDetail> {
  // A phone reads the server's refusal only after it has sent the whole file.
  if (file.byteCount > MAX_UPLOAD_BYTES)
    throw new FileTooLargeError(`byteCount ${file.byteCount} exceeds ${MAX_UPLOAD_BYTES}.`);

  const form = new FormData();
  form.append('file', file.formValue);
  form.append('time_zone', Intl.DateTimeFormat().resolvedOptions().timeZone);
  // The generated serializer accepts only a Blob, so the form is sent as it is.
  const { data } = await createImport({
    body: form as never,
    bodySerializer: null,
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(Math.floor(progress * 100)),
  });
  return data;
}

function getUploadErrorMessage(error: Error): string {
  if (error instanceof FileTooLargeError)
    return `This file is larger than ${MAX_UPLOAD_MEGABYTES} MB. If it’s a ZIP, unzip it and choose one file at a time.`;
  // The server words its refusal of a file for the user.
  const body = getErrorBody(error);
  return body?.code === 'invalid_file' || body?.code === 'payload_too_large'
    ? body.message
    : getErrorMessage('Couldn’t upload the file', error);
}

/** Lets the user pick a file, uploads it and opens its preview. */
export function useImportUpload() {
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const { pickFile } = useDependencies();
  const [sentPercent, setSentPercent] = useState<number | null>(null);
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      const file = await pickFile();
      return file && sendFile(file, setSentPercent).finally(file.deleteCopy);
    },
    onSuccess: (detail) => detail && storeImport(queryClient, detail),
  });

  function uploadFile() {
    setSentPercent(null);
    mutate(undefined, {
      // The upload can end after the user has left. The list of imports then has the preview.
      onSuccess(detail) {
        if (detail && navigation.isFocused()) router.navigate(`/imports/${detail.id}`);
      },
    });
  }

  return {
    uploadFile,
    isUploading: isPending,
    sentPercent: isPending ? sentPercent : null,
    errorMessage: error && getUploadErrorMessage(error),
  };
}
