import { AxiosError, AxiosHeaders } from 'axios';

import type {
  EpisodeListItem,
  ImportDetail,
  LogEntry,
  LogRecord,
  LogWrite,
} from '@/services/api/generated';

export const LISTENED_ON = '2027-01-05';

export function buildEpisode(id: number, values: Partial<EpisodeListItem> = {}): EpisodeListItem {
  return {
    id,
    title: `Episode ${id}`,
    podcast_id: 1,
    podcast_title: 'Night Kitchen',
    podcast_image_url: null,
    image_url: null,
    published_at: null,
    duration_sec: 3600,
    is_in_listen_later: false,
    viewer_log: null,
    ...values,
  };
}

export function buildLog(values: Partial<LogRecord> = {}): LogRecord {
  const timestamp = `${LISTENED_ON}T12:00:00Z`;
  return {
    id: 'log-1',
    user_id: 'user-1',
    episode_id: 1,
    listened_on: LISTENED_ON,
    rating: null,
    review: null,
    favorite: false,
    spoiler: false,
    created_at: timestamp,
    updated_at: timestamp,
    posted_at: timestamp,
    ...values,
  };
}

/** Another user's log of the episode `episodeId`. */
export function buildLogEntry(episodeId: number): LogEntry {
  return {
    ...buildLog({ id: `log-${episodeId}`, user_id: 'user-2', episode_id: episodeId }),
    episode: buildEpisode(episodeId),
    user: { id: 'user-2', handle: 'maya', display_name: 'Maya' },
    is_liked: false,
    like_count: 0,
  };
}

export function buildImport(values: Partial<ImportDetail> = {}): ImportDetail {
  return {
    id: 'import-1',
    source: 'overcast',
    status: 'preview',
    created_at: '2024-01-05T05:00:00Z',
    podcasts: [],
    row_count: 0,
    skipped_count: 0,
    ignored_columns: [],
    imported_count: 0,
    already_logged_count: 0,
    unmatched_count: 0,
    ...values,
  };
}

export function buildWrite(values: Partial<LogWrite> = {}): LogWrite {
  return { listened_on: LISTENED_ON, ...values };
}

/** Paged data with one item on each page. */
export function buildPagedData(pageCount: number) {
  const cursors = Array.from({ length: pageCount }, (_, index) => index);
  return {
    pages: cursors.map((cursor) => ({ items: [{ id: cursor }], next_cursor: String(cursor + 1) })),
    pageParams: cursors,
  };
}

/** Without `code`, the response is a proxy's error page. */
export function buildHttpError(status: number, code?: string, headers = {}): AxiosError {
  const config = { headers: new AxiosHeaders() };
  const data = code ? { code, message: code } : '<html>Error</html>';
  const response = { status, statusText: '', data, headers, config };
  return new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

export const NETWORK_ERROR = new AxiosError('Network Error', AxiosError.ERR_NETWORK);
export const TIMEOUT_ERROR = new AxiosError('Timeout exceeded', AxiosError.ECONNABORTED);
