import {
  formatQuantity,
  formatDuration,
  formatRating,
  formatStarRating,
  joinDetails,
} from '@/utils/format';

it('formats a whole rating with one decimal', () => {
  expect(formatRating(10)).toBe('10.0');
});

it.each([
  [0, '0 logs'],
  [1, '1 log'],
  [12_345, '12,345 logs'],
])('formats a count of %i as "%s"', (count, expected) => {
  expect(formatQuantity(count, 'log')).toBe(expected);
});

it.each([
  [null, null],
  [0, null],
  [10, '1 min'],
  [3590, '1 h'],
  [6300, '1 h 45 min'],
])('formats a duration of %p seconds as %p', (durationSeconds, expected) => {
  expect(formatDuration(durationSeconds)).toBe(expected);
});

it('joins details without a separator for the missing ones', () => {
  expect(joinDetails('Jan 5', formatStarRating(null), false, '', '48 min')).toBe('Jan 5 · 48 min');
});
