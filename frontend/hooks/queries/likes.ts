import { useQueryClient } from '@tanstack/react-query';

import { useOptimisticToggle } from '@/hooks/useOptimisticToggle';
import { likeReview, type LogEntry, unlikeReview } from '@/services/api/generated';
import { updateCachedObjects } from '@/services/api/queryClient';

export type LikedReview = Pick<LogEntry, 'id' | 'is_liked' | 'like_count'>;

function applyLike(review: LikedReview, isLiked: boolean): LikedReview {
  if (review.is_liked === isLiked) return review;
  return { ...review, is_liked: isLiked, like_count: review.like_count + (isLiked ? 1 : -1) };
}

/** Returns `review` with any unconfirmed like or unlike applied. */
export function useLike(review: LikedReview): [review: LikedReview, toggleLike: () => void] {
  const queryClient = useQueryClient();
  const [isLiked, toggleLike] = useOptimisticToggle({
    key: `like:${review.id}`,
    confirmedValue: review.is_liked,
    sendValue: (value) => (value ? likeReview : unlikeReview)({ path: { log_id: review.id } }),
    getFailureSummary: (value) =>
      value ? 'Couldn’t like the review' : 'Couldn’t remove your like',
    onConfirmed(value) {
      updateCachedObjects(
        queryClient,
        (object): object is LikedReview =>
          'like_count' in object && 'id' in object && object.id === review.id,
        (cachedReview) => applyLike(cachedReview, value),
      );
    },
  });
  return [applyLike(review, isLiked), toggleLike];
}
