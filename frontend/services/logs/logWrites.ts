import type { EpisodeListItem, LogRecord, LogWrite } from '@/services/api/generated';

type LogField = NonNullable<LogWrite['unchanged_fields']>[number];

/** The fields of a log that exist before the server has stored it. */
export type LogValues = Pick<LogRecord, LogField | 'id' | 'created_at'>;

/** The viewer's log of `episode` changes from `episode.viewer_log` to `log`. */
export type LogChange = { episode: EpisodeListItem; log: LogValues | null };

export const LOG_FIELDS: LogField[] = ['listened_on', 'rating', 'review', 'favorite', 'spoiler'];
export const EMPTY_FIELDS = { rating: null, review: null, favorite: false, spoiler: false };

/** The values that `write` sets on an existing log. The server uses the others only for a new one. */
function getWrittenValues(write: LogWrite): Partial<LogValues> {
  const writtenFields = LOG_FIELDS.filter(
    (field) => field in write && !write.unchanged_fields?.includes(field),
  );
  return Object.fromEntries(writtenFields.map((field) => [field, write[field]]));
}

/** Returns one write with the effect of `earlier` followed by `later`. Null is a delete. */
export function mergeLogWrites(earlier: LogWrite | null, later: LogWrite | null): LogWrite | null {
  if (later === null) return null;
  const { unchanged_fields: laterUnchanged = [], ...laterValues } = later;
  // A save that replaces a delete sets every field, so nothing of the deleted log remains.
  if (earlier === null) return { ...EMPTY_FIELDS, ...laterValues };

  const { unchanged_fields: earlierUnchanged = [], ...earlierValues } = earlier;
  const writtenValues = { ...getWrittenValues(earlier), ...getWrittenValues(later) };
  const unchangedFields = [...new Set([...earlierUnchanged, ...laterUnchanged])].filter(
    (field) => !(field in writtenValues),
  );
  const values = { ...earlierValues, ...laterValues, ...writtenValues };
  return unchangedFields.length > 0 ? { ...values, unchanged_fields: unchangedFields } : values;
}

/** Returns the log that the server will hold once it has applied `write` to `storedLog`. */
export function applyLogWrite(
  storedLog: LogValues | null,
  { id, write, queuedAt }: { id: number; write: LogWrite | null; queuedAt: string },
): LogValues | null {
  if (write === null) return null;
  if (storedLog) return { ...storedLog, ...getWrittenValues(write) };
  const allValues = getWrittenValues({ ...write, unchanged_fields: [] });
  return {
    ...EMPTY_FIELDS,
    id: `unsent-${id}`,
    created_at: queuedAt,
    listened_on: write.listened_on,
    ...allValues,
  };
}

export function getLogCountDelta({ episode, log }: LogChange): number {
  return Number(log !== null) - Number(episode.viewer_log !== null);
}
