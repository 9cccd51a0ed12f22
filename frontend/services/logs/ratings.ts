import { MAX_RATING, MIN_RATING, RATING_STEP } from '@/services/api/limits';

export function getBucketIndex(rating: number): number {
  return (rating - MIN_RATING) / RATING_STEP;
}

export function getBucketRating(bucketIndex: number): number {
  return MIN_RATING + bucketIndex * RATING_STEP;
}

/** Returns the valid rating nearest to `value`. */
export function snapRating(value: number): number {
  const rating = Math.round(value / RATING_STEP) * RATING_STEP;
  return Math.min(MAX_RATING, Math.max(MIN_RATING, rating));
}
