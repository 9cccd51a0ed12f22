import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { EpisodeTitles } from '@/components/catalog/EpisodeTitles';
import { Screen } from '@/components/shell/Screen';
import { Artwork, ARTWORK_SIZES } from '@/components/ui/Artwork';
import { Column } from '@/components/ui/Layout';
import { ScrollArea } from '@/components/ui/List';
import { ListRow } from '@/components/ui/ListRow';
import { LoadFailure } from '@/components/ui/LoadFailure';
import { Meter } from '@/components/ui/Meter';
import { Panel } from '@/components/ui/Panel';
import { PanelsPlaceholder } from '@/components/ui/PanelsPlaceholder';
import { RowsPlaceholder } from '@/components/ui/Placeholder';
import { SectionLabel, SectionLabelPlaceholder } from '@/components/ui/SectionLabel';
import { StateMessage } from '@/components/ui/StateMessage';
import { Text } from '@/components/ui/Text';
import { useProfile } from '@/hooks/queries/profiles';
import { useTasteMatch } from '@/hooks/queries/tasteMatch';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { RatingComparison } from '@/services/api/generated';
import { MIN_SHARED_COUNT } from '@/services/api/limits';
import type { ColorName } from '@/theme/colors';
import { SparklesIcon } from '@/theme/icons';
import { GUTTER } from '@/theme/metrics';
import { formatQuantity, formatRating, joinLabels } from '@/utils/format';

const SCORE_PANEL_HEIGHT = 164;

export function TasteMatchScreen({ userId }: { userId: string }) {
  const query = useTasteMatch(userId);
  const handle = useProfile(userId).data?.handle ?? 'they';

  function renderContent() {
    if (!query.data)
      return query.error ? (
        <LoadFailure state={query} />
      ) : (
        <>
          <PanelsPlaceholder heights={[SCORE_PANEL_HEIGHT]} />
          <SectionLabelPlaceholder />
          <RowsPlaceholder image={ARTWORK_SIZES.compact} />
        </>
      );
    const { percent, shared_count, agreements, disagreements } = query.data;
    const overlap = `You and ${handle} have both rated ${formatQuantity(shared_count, 'episode')}.`;
    if (percent === null) {
      return (
        <StateMessage
          icon={SparklesIcon}
          title="Not enough in common yet"
          description={`Rate ${MIN_SHARED_COUNT} of the same episodes to see your match. So far: ${shared_count}.`}
          action={{
            title: 'See their history',
            onPress: () => router.navigate(`/user/${userId}/history`),
          }}
        />
      );
    }
    return (
      <>
        <Panel style={styles.score}>
          <Text variant="hero" color="accentText" centered compact>{`${percent}%`}</Text>
          <Meter label="Taste match" value={percent} max={100} />
          <Text color="textSecondary" centered>
            {overlap}
          </Text>
        </Panel>
        <Comparisons title="You agree most" comparisons={agreements} />
        <Comparisons title="You disagree most" comparisons={disagreements} />
      </>
    );
  }

  return (
    <Screen title="Taste match">
      <ScrollArea>{renderContent()}</ScrollArea>
    </Screen>
  );
}

function Comparisons({ title, comparisons }: { title: string; comparisons: RatingComparison[] }) {
  const { openEpisode } = useAppNavigation();
  if (comparisons.length === 0) return null;
  return (
    <View role="region" aria-label={title}>
      <SectionLabel title={title} />
      {comparisons.map(({ episode, viewer_rating, user_rating }) => (
        <ListRow
          key={episode.id}
          label={joinLabels(
            episode.title,
            `you ${formatRating(viewer_rating)}`,
            `them ${formatRating(user_rating)}`,
          )}
          onPress={() => openEpisode(episode)}
        >
          <Artwork subject={episode} size="compact" />
          <EpisodeTitles episode={episode} />
          <RatingColumn label="You" rating={viewer_rating} color="accentText" />
          <RatingColumn label="Them" rating={user_rating} color="text" />
        </ListRow>
      ))}
    </View>
  );
}

function RatingColumn({
  label,
  rating,
  color,
}: {
  label: string;
  rating: number;
  color: ColorName;
}) {
  return (
    <Column align="center" style={styles.rating}>
      <Text variant="rowTitle" color={color} tabular compact>
        {formatRating(rating)}
      </Text>
      <Text variant="small" color="textTertiary" compact>
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  score: { marginHorizontal: GUTTER },
  rating: { minWidth: 36 },
});
