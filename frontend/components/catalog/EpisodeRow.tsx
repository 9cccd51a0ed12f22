import type { ReactNode } from 'react';

import { LogButton } from '@/components/logs/LogButton';
import { UnsentBadge } from '@/components/logs/UnsentBadge';
import { Artwork, ARTWORK_SIZES } from '@/components/ui/Artwork';
import { ListRow } from '@/components/ui/ListRow';
import { RowsPlaceholder } from '@/components/ui/Placeholder';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { EpisodeListItem } from '@/services/api/generated';
import { formatEpisodeDetails } from '@/services/catalog/episodes';
import { useToday } from '@/stores/clockStore';
import { joinLabels } from '@/utils/format';

import { EpisodeTitles } from './EpisodeTitles';

type Props = {
  episode: EpisodeListItem;
  /** The whole row opens the Log Editor instead of Episode. */
  opensEditor?: boolean;
  /** Shown before the log button. */
  accessory?: ReactNode;
};

/** An episode in a list that mixes podcasts. */
export function EpisodeRow({ episode, opensEditor, accessory }: Props) {
  const { openEpisode, openLogEditor } = useAppNavigation();
  const details = formatEpisodeDetails(episode, useToday());
  return (
    <ListRow
      label={joinLabels(episode.title, episode.podcast_title, details)}
      onPress={() => (opensEditor ? openLogEditor(episode) : openEpisode(episode))}
      action={
        <>
          <UnsentBadge episodeId={episode.id} />
          {accessory}
          <LogButton episode={episode} />
        </>
      }
    >
      <Artwork subject={episode} size="row" />
      <EpisodeTitles episode={episode} caption={details} />
    </ListRow>
  );
}

export function EpisodeRowsPlaceholder({ count }: { count?: number }) {
  return <RowsPlaceholder count={count} image={ARTWORK_SIZES.row} />;
}
