import { Text } from '@/components/ui/Text';
import type { EpisodeListItem, EpisodeReview, LogEntry } from '@/services/api/generated';

import { LogActions } from './LogActions';
import { SpoilerCover, useSpoilerCover } from './SpoilerCover';

type Props = { review: LogEntry | EpisodeReview; episode: EpisodeListItem };

/** Another person's whole review, or its spoiler cover, with the like and report buttons. */
export function ReviewBody({ review, episode }: Props) {
  const { isCovered, visibleReview, revealReview } = useSpoilerCover(review, episode);
  return (
    <>
      {isCovered ? (
        <SpoilerCover onReveal={revealReview} />
      ) : (
        <Text color="textSecondary" paragraph>
          {visibleReview}
        </Text>
      )}
      <LogActions log={review} />
    </>
  );
}
