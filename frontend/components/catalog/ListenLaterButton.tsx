import type { IconProps } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { isUnsentNewLog, useOutboxEntry } from '@/hooks/account/useOutbox';
import { useListenLaterToggle } from '@/hooks/queries/listenLater';
import type { EpisodeListItem } from '@/services/api/generated';
import { BookmarkIcon } from '@/theme/icons';

type Props = Pick<IconProps, 'size' | 'color'> & { episode: EpisodeListItem };

export function ListenLaterButton({ episode, size, color }: Props) {
  const [isListed, toggleSaved] = useListenLaterToggle(episode);
  const isBeingLogged = isUnsentNewLog(useOutboxEntry(episode.id));
  const isSaved = isListed && !isBeingLogged;
  return (
    <IconButton
      icon={BookmarkIcon}
      size={size}
      color={isSaved ? 'accentText' : color}
      filled={isSaved}
      label={isSaved ? 'Remove from Listen later' : 'Add to Listen later'}
      disabled={isBeingLogged}
      onPress={toggleSaved}
    />
  );
}
