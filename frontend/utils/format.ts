// toLocaleString would build a formatter on every call.
const NUMBER_FORMAT = new Intl.NumberFormat('en-US');

/** The server rounds averages, so this only fixes the number of decimals. */
export function formatRating(rating: number): string {
  return rating.toFixed(1);
}

/** A rating inside a line of details. */
export function formatStarRating(rating: number | null): string | null {
  return rating === null ? null : `★\u00a0${formatRating(rating)}`;
}

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

export function pluralizeNoun(noun: string, count: number): string {
  return count === 1 ? noun : `${noun}s`;
}

export function formatQuantity(count: number, noun: string): string {
  return `${formatNumber(count)} ${pluralizeNoun(noun, count)}`;
}

export function formatDuration(durationSeconds: number | null): string | null {
  if (!durationSeconds) return null;
  const totalMinutes = Math.max(1, Math.round(durationSeconds / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

type OptionalText = string | false | null | undefined;

export function joinDetails(...details: OptionalText[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Joins the parts of an accessibility label. A screen reader pauses at each comma. */
export function joinLabels(...labels: OptionalText[]): string {
  return labels.filter(Boolean).join(', ');
}
