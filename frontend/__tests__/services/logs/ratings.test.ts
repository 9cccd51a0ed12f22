import { getBucketIndex, getBucketRating, snapRating } from '@/services/logs/ratings';

it.each([
  [1, 0],
  [7.5, 13],
  [10, 18],
])('maps rating %d to bucket %i and back', (rating, bucketIndex) => {
  expect(getBucketIndex(rating)).toBe(bucketIndex);
  expect(getBucketRating(bucketIndex)).toBe(rating);
});

it.each([
  [7.46, 7.5],
  [7.2, 7],
  [0.5, 1],
  [10.5, 10],
])('snaps %d to %d', (value, expectedRating) => {
  expect(snapRating(value)).toBe(expectedRating);
});
