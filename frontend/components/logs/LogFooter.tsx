import { Button } from '@/components/ui/Button';
import { ScreenFooter } from '@/components/ui/ScreenFooter';
import { useViewerLog } from '@/hooks/account/useOutbox';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { EpisodeListItem } from '@/services/api/generated';
import { PlusIcon } from '@/theme/icons';

import { DraftNote } from './DraftNote';

/** Keeps Log in view on an episode that the viewer has not logged. */
export function LogFooter({ episode }: { episode: EpisodeListItem }) {
  const { openLogEditor } = useAppNavigation();
  if (useViewerLog(episode)) return null;
  return (
    <ScreenFooter>
      <DraftNote episodeId={episode.id} />
      <Button title="Log" icon={PlusIcon} onPress={() => openLogEditor(episode)} />
    </ScreenFooter>
  );
}
