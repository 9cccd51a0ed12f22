// Builds listening-history files as the players export them.
import { execFileSync } from 'node:child_process';

export type HistoryFile = { name: string; mimeType: string; buffer: Buffer };
export type Listen = { podcastTitle: string; episodeTitle: string; playedAt: string };

/** A `YYYY-MM-DD` date in UTC. The fictional catalog dates its episodes relative to today too. */
export function getPastDate(dayCount: number): string {
  return new Date(Date.now() - dayCount * 24 * 60 * 60_000).toISOString().slice(0, 10);
}

export function createFile(name: string, content: string | Buffer): HistoryFile {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

export function createOvercastFile(listens: Listen[]): HistoryFile {
  const feeds = listens.map(
    ({ podcastTitle, episodeTitle, playedAt }, index) =>
      `<outline type="rss" title="${podcastTitle}" xmlUrl="http://feeds.example.test/${index}">
         <outline type="podcast-episode" title="${episodeTitle}" userUpdatedDate="${playedAt}" played="1"/>
       </outline>`,
  );
  return createFile(
    'overcast.opml',
    `<opml version="1.0"><body><outline text="feeds">${feeds.join('')}</outline></body></opml>`,
  );
}

export function createSpotifyFile(listens: Listen[]): HistoryFile {
  const song = { ts: '2024-01-01T12:00:00Z', ms_played: 200_000, episode_name: null };
  const playbacks = listens.map(({ podcastTitle, episodeTitle, playedAt }) => ({
    ts: playedAt,
    ms_played: 3_000_000,
    episode_name: episodeTitle,
    episode_show_name: podcastTitle,
    reason_end: 'trackdone',
  }));
  return createFile(
    'my_spotify_data.zip',
    createZip('Spotify/Streaming_History_Audio_2024.json', JSON.stringify([song, ...playbacks])),
  );
}

// Node has no ZIP writer.
function createZip(memberName: string, content: string): Buffer {
  const script = `import sys, zipfile
with zipfile.ZipFile(sys.stdout.buffer, "w", zipfile.ZIP_DEFLATED) as archive:
    archive.writestr(sys.argv[1], sys.stdin.buffer.read())`;
  return execFileSync('python3', ['-c', script, memberName], { input: content });
}
