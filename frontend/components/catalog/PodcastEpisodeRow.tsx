import { LogButton } from '@/components/logs/LogButton';
import { describeLogMarks } from '@/components/logs/LogMarks';
import { useUnsentBadge } from '@/components/logs/UnsentBadge';
import { Badge, RatingBadge } from '@/components/ui/Badge';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useViewerLog } from '@/hooks/account/useOutbox';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { RatedEpisode } from '@/services/api/generated';
import { formatEpisodeDetails } from '@/services/catalog/episodes';
import { useToday } from '@/stores/clockStore';
import { formatRating, formatStarRating, joinDetails, joinLabels } from '@/utils/format';

/** An episode on its podcast's screen, with the community's average and the viewer's rating. */
export function PodcastEpisodeRow({ episode }: { episode: RatedEpisode }) {
  const { openEpisode } = useAppNavigation();
  const log = useViewerLog(episode);
  const unsentBadge = useUnsentBadge(episode.id);
  const details = formatEpisodeDetails(episode, useToday());
  const averageLabel = episode.avg_rating !== null && `average ${formatRating(episode.avg_rating)}`;
  return (
    <ListRow
      label={joinLabels(
        episode.title,
        details,
        averageLabel,
        log && describeLogMarks(log),
        unsentBadge?.title,
      )}
      onPress={() => openEpisode(episode)}
      action={<LogButton episode={episode} />}
    >
      <Column fill gap="xs">
        <Text variant="bodyStrong" numberOfLines={2}>
          {episode.title}
        </Text>
        <Text variant="caption" color="textTertiary">
          {joinDetails(details, formatStarRating(episode.avg_rating))}
        </Text>
      </Column>
      {unsentBadge ? (
        <Badge {...unsentBadge} />
      ) : (
        log?.rating != null && <RatingBadge rating={log.rating} />
      )}
    </ListRow>
  );
}
