import { ListItem } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { EpisodeListItem, EpisodeReview } from '@/services/api/generated';

import { LogActions } from './LogActions';
import { LogByline } from './LogByline';
import { SpoilerCover, useSpoilerCover } from './SpoilerCover';

export function ReviewRow({
  review,
  episode,
}: {
  review: EpisodeReview;
  episode: EpisodeListItem;
}) {
  const { isCovered, visibleReview, revealReview } = useSpoilerCover(review, episode);
  return (
    <ListItem>
      <LogByline log={review} />
      {isCovered ? (
        <SpoilerCover onReveal={revealReview} />
      ) : (
        <Text color="textSecondary">{visibleReview}</Text>
      )}
      <LogActions log={review} />
    </ListItem>
  );
}
