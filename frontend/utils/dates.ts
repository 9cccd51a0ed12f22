import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// parseISO reads a date without a time in the local time zone. `new Date` would read it as UTC,
// which is the previous day in the Americas.

/** Formats the local calendar date of `date` as the API's `YYYY-MM-DD`. */
export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Formats an ISO month, date or timestamp with a date-fns `pattern`. */
export function formatDate(isoValue: string, pattern: string): string {
  return format(parseISO(isoValue), pattern);
}

/** "Today", "Yesterday", "Jan 4", or "Dec 30, 2026" outside the year of `today`. */
export function formatDay(isoValue: string, today: string): string {
  const date = parseISO(isoValue);
  const todayDate = parseISO(today);
  const dayCount = differenceInCalendarDays(todayDate, date);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return format(date, date.getFullYear() === todayDate.getFullYear() ? 'MMM d' : 'MMM d, yyyy');
}

/** "now", "24m", "3h", "6d", then the date. */
export function formatTimeAgo(timestamp: string, now: Date): string {
  const minutes = differenceInMinutes(now, parseISO(timestamp));
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (minutes < 1) return 'now';
  if (hours < 1) return `${minutes}m`;
  if (days < 1) return `${hours}h`;
  return days < 7 ? `${days}d` : formatDay(timestamp, formatIsoDate(now));
}
