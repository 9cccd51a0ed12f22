import { formatDate, formatDay, formatIsoDate, formatTimeAgo } from '@/utils/dates';

describe('formatIsoDate', () => {
  it.each([0, 23])('returns the local calendar date at hour %i', (hour) => {
    expect(formatIsoDate(new Date(2024, 0, 5, hour, 30))).toBe('2024-01-05');
  });
});

describe('formatDate', () => {
  it.each(['2024-01', '2024-01-01'])('keeps %s in its own month', (isoValue) => {
    expect(formatDate(isoValue, 'MMMM yyyy')).toBe('January 2024');
  });
});

describe('formatDay', () => {
  it.each([
    ['2024-01-05', '2024-01-05', 'Today'],
    ['2023-12-31', '2024-01-01', 'Yesterday'],
    ['2024-03-10', '2024-03-11', 'Yesterday'],
    ['2024-01-03', '2024-01-05', 'Jan 3'],
    ['2024-01-06', '2024-01-05', 'Jan 6'],
    ['2023-12-30', '2024-01-05', 'Dec 30, 2023'],
  ])('formats %s on %s as "%s"', (isoDate, today, expected) => {
    expect(formatDay(isoDate, today)).toBe(expected);
  });
});

describe('formatTimeAgo', () => {
  const now = new Date(2024, 0, 20, 12);

  it.each([
    [-5, 'now'],
    [0.9, 'now'],
    [59, '59m'],
    [60, '1h'],
    [24 * 60 - 1, '23h'],
    [7 * 24 * 60 - 1, '6d'],
    [7 * 24 * 60, 'Jan 13'],
  ])('formats an age of %d minutes as "%s"', (ageMinutes, expected) => {
    const timestamp = new Date(now.getTime() - ageMinutes * 60_000).toISOString();

    expect(formatTimeAgo(timestamp, now)).toBe(expected);
  });
});
