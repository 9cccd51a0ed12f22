import { IconButton } from '@/components/ui/IconButton';
import { useViewerLog } from '@/hooks/account/useOutbox';
import type { EpisodeListItem } from '@/services/api/generated';
import { buildShareMessage } from '@/services/catalog/episodes';
import { useDependencies } from '@/services/platform/dependencies';
import { ShareIcon } from '@/theme/icons';

export function ShareButton({ episode }: { episode: EpisodeListItem }) {
  const { shareText } = useDependencies();
  const ownRating = useViewerLog(episode)?.rating ?? null;
  return (
    <IconButton
      icon={ShareIcon}
      label="Share"
      onPress={() => shareText(buildShareMessage(episode, ownRating))}
    />
  );
}
