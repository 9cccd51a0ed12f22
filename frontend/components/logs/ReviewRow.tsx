import { ListItem } from '@/components/ui/ListRow';
import type { EpisodeListItem, EpisodeReview } from '@/services/api/generated';

import { LogByline } from './LogByline';
import { ReviewBody } from './ReviewBody';

export function ReviewRow(props: { review: EpisodeReview; episode: EpisodeListItem }) {
  return (
    <ListItem>
      <LogByline log={props.review} />
      <ReviewBody {...props} />
    </ListItem>
  );
}
