import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { type LikedReview, useLike } from '@/hooks/queries/likes';
import { ThumbsUpIcon } from '@/theme/icons';
import { formatQuantity, formatNumber, joinLabels } from '@/utils/format';

export function LikeButton({ review }: { review: LikedReview }) {
  const [{ is_liked, like_count }, toggleLike] = useLike(review);
  const color = is_liked ? 'accentText' : 'textTertiary';
  return (
    <Touchable
      label={joinLabels(is_liked ? 'Unlike' : 'Like', formatQuantity(like_count, 'like'))}
      onPress={toggleLike}
    >
      <Row gap="sm">
        <Icon icon={ThumbsUpIcon} size="md" color={color} filled={is_liked} />
        {like_count > 0 && (
          <Text variant="caption" color={color} tabular>
            {formatNumber(like_count)}
          </Text>
        )}
      </Row>
    </Touchable>
  );
}
