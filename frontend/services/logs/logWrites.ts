import type { EpisodeListItem, LogRecord, LogWrite } from '@/services/api/generated';

/** The fields of a log that exist before the server has stored it. */
export type LogValues = Pick<LogRecord, keyof LogWrite | 'id' | 'created_at'>;

/** The viewer's log of `episode` changes from `episode.viewer_log` to `log`. */
export type LogChange = { episode: EpisodeListItem; log: LogValues | null };

const EMPTY_FIELDS = { rating: null, review: null, favorite: false, spoiler: false };

/** Returns one write with the effect of `earlier` followed by `later`. Null is a delete. */
export function mergeLogWrites(earlier: LogWrite | null, later: LogWrite | null): LogWrite | null {
  if (later === null) return null;
  // The server keeps omitted fields, so a save that replaces a delete clears them explicitly.
  return { ...(earlier ?? EMPTY_FIELDS), ...later };
}

/** Returns the log that the server will hold once it has applied `write` to `storedLog`. */
export function applyLogWrite(
  storedLog: LogValues | null,
  { id, write, queuedAt }: { id: number; write: LogWrite | null; queuedAt: string },
): LogValues | null {
  if (write === null) return null;
  return {
    ...(storedLog ?? { ...EMPTY_FIELDS, id: `unsent-${id}`, created_at: queuedAt }),
    ...write,
  };
}

export function getLogCountDelta({ episode, log }: LogChange): number {
  return Number(log !== null) - Number(episode.viewer_log !== null);
}
