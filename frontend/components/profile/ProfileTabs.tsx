import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { EpisodeRowsPlaceholder } from '@/components/catalog/EpisodeRow';
import { HistoryRow } from '@/components/logs/HistoryRow';
import { NoLogsMessage } from '@/components/logs/NoLogsMessage';
import { FIND_EPISODE_ACTION } from '@/components/search/searchActions';
import { Stats } from '@/components/stats/Stats';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { PagedList } from '@/components/ui/PagedList';
import { type Choice, SegmentedControl } from '@/components/ui/SegmentedControl';
import { StateMessage } from '@/components/ui/StateMessage';
import { type ProfileTab, useProfileTab } from '@/hooks/queries/profileTabs';
import { HeartIcon, HistoryIcon } from '@/theme/icons';
import { GUTTER, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/theme';

const TAB_OPTIONS: Choice<ProfileTab>[] = [
  { value: 'recent', title: 'Recent' },
  { value: 'favorites', title: 'Favorites' },
  { value: 'stats', title: 'Stats' },
];

/** Recent, Favorites and Stats, scrolling together with `header`. */
export function ProfileTabs({
  userId,
  isOwn,
  header,
}: {
  userId: string;
  isOwn: boolean;
  header: ReactNode;
}) {
  const [tab, setTab] = useState<ProfileTab>('recent');
  const styles = useStyles(themedStyles);
  const result = useProfileTab(userId, tab);
  const contentWithoutRows = {
    recent: <NoLogsMessage isOwn={isOwn} />,
    favorites: (
      <StateMessage
        icon={HeartIcon}
        title="No favorites yet"
        action={isOwn ? FIND_EPISODE_ACTION : undefined}
        description={
          isOwn
            ? 'Turn on Favorite when you log an episode you love.'
            : 'Episodes they love will show here.'
        }
      />
    ),
    stats: <Stats userId={userId} isOwn={isOwn} />,
  };

  return (
    <PagedList
      result={result}
      renderItem={({ item }) => <HistoryRow entry={item} isOwn={isOwn} />}
      placeholder={<EpisodeRowsPlaceholder />}
      empty={contentWithoutRows[tab]}
      header={
        <>
          {header}
          <Column gutter style={styles.tabs}>
            <SegmentedControl
              label="Profile sections"
              options={TAB_OPTIONS}
              value={tab}
              onChange={setTab}
            />
          </Column>
        </>
      }
      footer={
        tab === 'recent' ? (
          <Button
            title="See full history"
            icon={HistoryIcon}
            size="medium"
            variant="secondary"
            onPress={() => router.navigate(`/user/${userId}/history`)}
            style={styles.historyButton}
          />
        ) : null
      }
    />
  );
}

const themedStyles = createThemedStyles((colors) => ({
  tabs: {
    marginTop: spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  historyButton: { marginHorizontal: GUTTER, marginTop: spacing.lg },
}));
