import type { ImportPodcast, ImportSummary, UnmatchedRow } from '@/services/api/generated';
import { FileSpreadsheetIcon, type IconComponent, MusicIcon, RssIcon } from '@/theme/icons';

type Source = { name: string; icon: IconComponent; instructions: string };

export const IMPORT_SOURCES: Record<ImportSummary['source'], Source> = {
  overcast: {
    name: 'Overcast',
    icon: RssIcon,
    instructions:
      'Sign in at overcast.fm, open Account, and under “Export your data” choose “All data”.',
  },
  spotify: {
    name: 'Spotify',
    icon: MusicIcon,
    instructions:
      'Request your “Extended streaming history” at spotify.com/account/privacy. Spotify emails you a ZIP file, which can take a few weeks.',
  },
  csv: {
    name: 'CSV file',
    icon: FileSpreadsheetIcon,
    instructions:
      'Use an Afterlisten export, or a spreadsheet with the columns podcast_title, episode_title and listened_on. Add rating, favorite and review if you like.',
  },
};

export const UNMATCHED_REASONS: Record<UnmatchedRow['reason'], string> = {
  podcast_not_found: 'The podcast isn’t in the catalog',
  podcast_ambiguous: 'Several podcasts have this title',
  podcast_skipped: 'You finished the import without this podcast',
  episode_not_found: 'The episode isn’t in the catalog',
  episode_list_truncated: 'Not among the 1,000 newest episodes that the catalog lists',
  episode_ambiguous: 'Several episodes have this title',
  episode_date_mismatch: 'The episode with this title has a release date that doesn’t fit',
  played_too_briefly: 'Only a short part was played',
  invalid_date: 'The listened date is missing or out of range',
  duplicate_row: 'The file lists this episode twice',
};

export function getPodcastTitle({ title }: Pick<ImportPodcast, 'title'>): string {
  return title || 'Untitled podcast';
}
