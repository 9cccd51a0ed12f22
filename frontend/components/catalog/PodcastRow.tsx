import { Artwork } from '@/components/ui/Artwork';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { PodcastListItem } from '@/services/api/generated';
import { ChevronRightIcon } from '@/theme/icons';
import { joinLabels } from '@/utils/format';

export function PodcastRow({ podcast }: { podcast: PodcastListItem }) {
  const { openPodcast } = useAppNavigation();
  return (
    <ListRow label={joinLabels(podcast.title, podcast.author)} onPress={() => openPodcast(podcast)}>
      <Artwork subject={podcast} size="row" />
      <Column fill>
        <Text variant="rowTitle" numberOfLines={2}>
          {podcast.title}
        </Text>
        {podcast.author !== '' && (
          <Text color="textTertiary" numberOfLines={1}>
            {podcast.author}
          </Text>
        )}
      </Column>
      <Icon icon={ChevronRightIcon} size="md" color="textTertiary" />
    </ListRow>
  );
}
