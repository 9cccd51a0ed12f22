import * as z from 'zod/mini';

import type { LogWrite } from '@/services/api/generated';
import { MAX_RATING, MAX_REVIEW_LENGTH, MIN_RATING, RATING_STEP } from '@/services/api/limits';
import { countCodePoints } from '@/utils/text';

import { EMPTY_FIELDS, LOG_FIELDS, type LogValues } from './logWrites';

export const logFormSchema = z.object({
  listened_on: z.iso.date(),
  rating: z.nullable(
    z.number().check(z.gte(MIN_RATING), z.lte(MAX_RATING), z.multipleOf(RATING_STEP)),
  ),
  review: z
    .string()
    .check(
      z.refine(
        (review) => countCodePoints(review) <= MAX_REVIEW_LENGTH,
        `Use at most ${MAX_REVIEW_LENGTH} characters.`,
      ),
    ),
  favorite: z.boolean(),
  spoiler: z.boolean(),
});

export type LogFormValues = z.infer<typeof logFormSchema>;

export function buildFormValues(log: LogValues | null, today: string): LogFormValues {
  return {
    listened_on: log?.listened_on ?? today,
    rating: log?.rating ?? null,
    review: log?.review ?? '',
    favorite: log?.favorite ?? false,
    spoiler: log?.spoiler ?? false,
  };
}

export function getChangedValues(
  savedValues: LogFormValues,
  values: Partial<LogFormValues>,
): Partial<LogFormValues> {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => value !== savedValues[name as keyof LogFormValues],
    ),
  );
}

/** Names the fields that the user left alone, so the write keeps what another device stored there. */
export function buildLogWrite(log: LogValues | null, values: LogFormValues): LogWrite {
  const review = values.review.trim() || null;
  const write = { ...values, review, spoiler: values.spoiler && review !== null };
  const shownLog = log ?? { ...EMPTY_FIELDS, listened_on: null };
  return {
    ...write,
    unchanged_fields: LOG_FIELDS.filter((field) => write[field] === shownLog[field]),
  };
}
