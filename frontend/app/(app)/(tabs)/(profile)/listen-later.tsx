import { EpisodeRow, EpisodeRowsPlaceholder } from '@/components/catalog/EpisodeRow';
import { ListenLaterButton } from '@/components/catalog/ListenLaterButton';
import { FIND_EPISODE_ACTION } from '@/components/search/searchActions';
import { Screen } from '@/components/shell/Screen';
import { PagedList } from '@/components/ui/PagedList';
import { StateMessage } from '@/components/ui/StateMessage';
import { useListenLater } from '@/hooks/queries/listenLater';
import { BookmarkIcon } from '@/theme/icons';

export default function ListenLaterRoute() {
  return (
    <Screen title="Listen later">
      <PagedList
        result={useListenLater()}
        renderItem={({ item }) => (
          <EpisodeRow episode={item} accessory={<ListenLaterButton episode={item} size="md" />} />
        )}
        placeholder={<EpisodeRowsPlaceholder />}
        empty={
          <StateMessage
            icon={BookmarkIcon}
            title="Nothing saved yet"
            description="Tap the bookmark on an episode to keep it here. Only you can see this list."
            action={FIND_EPISODE_ACTION}
          />
        }
      />
    </Screen>
  );
}
