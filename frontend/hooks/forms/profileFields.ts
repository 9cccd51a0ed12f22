import * as z from 'zod/mini';

import { HANDLE_PATTERN, MAX_HANDLE_LENGTH, MIN_HANDLE_LENGTH } from '@/services/api/limits';

const HANDLE_RULE = `Use ${MIN_HANDLE_LENGTH}–${MAX_HANDLE_LENGTH} characters: lowercase a–z, 0–9 and underscore.`;

export const handleSchema = z
  .string()
  .check(
    z.regex(HANDLE_PATTERN, HANDLE_RULE),
    z.minLength(MIN_HANDLE_LENGTH, HANDLE_RULE),
    z.maxLength(MAX_HANDLE_LENGTH, HANDLE_RULE),
  );

// TextField stops the input at the maximum length.
export const displayNameSchema = z.string().check(z.trim(), z.minLength(1, 'Enter a name.'));
