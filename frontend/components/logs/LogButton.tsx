import { IconButton } from '@/components/ui/IconButton';
import { useViewerLog } from '@/hooks/account/useOutbox';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { EpisodeListItem } from '@/services/api/generated';
import { CheckIcon, PlusIcon } from '@/theme/icons';

/** Opens the Log Editor from a row. It shows a check once the episode is logged. */
export function LogButton({ episode }: { episode: EpisodeListItem }) {
  const { openLogEditor } = useAppNavigation();
  const onPress = () => openLogEditor(episode);
  return useViewerLog(episode) ? (
    <IconButton
      icon={CheckIcon}
      color="onAccent"
      background="accent"
      label={`Edit log of ${episode.title}`}
      isAtEnd
      onPress={onPress}
    />
  ) : (
    <IconButton
      icon={PlusIcon}
      background="raised"
      label={`Log ${episode.title}`}
      isAtEnd
      onPress={onPress}
    />
  );
}
