import { useState } from 'react';

import { Screen } from '@/components/shell/Screen';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { NothingFound } from '@/components/ui/NothingFound';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { SearchField } from '@/components/ui/SearchField';
import { SectionLabel, SectionLabelPlaceholder } from '@/components/ui/SectionLabel';
import { useAccount } from '@/hooks/account/useAccount';
import { useFilteredHistory, useLogYears } from '@/hooks/queries/history';
import { useProfile } from '@/hooks/queries/profiles';
import { useSearchText } from '@/hooks/useSearchText';
import type { HistoryEntry, HistorySort } from '@/services/logs/history';
import { ArrowDownWideNarrowIcon, CloudOffIcon, SearchIcon, XIcon } from '@/theme/icons';
import { GUTTER, spacing } from '@/theme/metrics';
import { createThemedStyles, useStyles } from '@/theme/theme';
import { formatDate } from '@/utils/dates';

import { HistoryRow, HistoryRowsPlaceholder } from './HistoryRow';
import { NoLogsMessage } from './NoLogsMessage';

function getMonthKey(entry: HistoryEntry | undefined): string | undefined {
  return entry?.listened_on.slice(0, 'YYYY-MM'.length);
}

export function HistoryScreen({ userId }: { userId: string }) {
  const isOwn = useAccount().userId === userId;
  const handle = useProfile(userId).data?.handle;
  const years = useLogYears(userId);
  const [year, setYear] = useState<number>();
  // An edit or a deletion can remove the last log of the selected year, and with it the chip.
  if (year !== undefined && !years.includes(year)) setYear(undefined);
  const [sort, setSort] = useState<HistorySort>('date');
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const search = useSearchText();
  const filter = { sort, year, q: search.query || undefined };
  const history = useFilteredHistory(userId, filter);
  const yearOptions = [undefined, ...years].map((value) => ({
    value,
    title: String(value ?? 'All'),
  }));
  const isSortedByDate = sort === 'date';
  const hasDayColumn = isOwn && isSortedByDate;
  const isHistoryEmpty = history.items?.length === 0 && !filter.q && !year;
  const styles = useStyles(themedStyles);

  function toggleSearch() {
    search.setText('');
    setIsSearchOpen(!isSearchOpen);
  }

  return (
    <Screen
      title={isOwn || !handle ? 'History' : `${handle}’s history`}
      actions={
        <IconButton
          icon={isSearchOpen ? XIcon : SearchIcon}
          label={isSearchOpen ? 'Close search' : 'Search history'}
          onPress={toggleSearch}
        />
      }
      pinned={
        <>
          {isSearchOpen && (
            <Column gutter>
              <SearchField
                placeholder="Titles and reviews"
                value={search.text}
                onChangeText={search.setText}
                autoFocus
              />
            </Column>
          )}
          {!isHistoryEmpty && (
            <Row style={styles.filters}>
              <ChipGroup label="Year" options={yearOptions} value={year} onChange={setYear} />
              <Chip
                icon={ArrowDownWideNarrowIcon}
                title={isSortedByDate ? 'Date' : 'Rating'}
                label={`Sorted by ${sort}`}
                accessibilityHint="Changes the order"
                onPress={() => setSort(isSortedByDate ? 'rating' : 'date')}
                style={styles.sort}
              />
            </Row>
          )}
        </>
      }
    >
      <PagedList
        // Another filter starts at the top.
        key={JSON.stringify(filter)}
        result={history}
        header={
          history.isPartial && (
            <Column gutter>
              <Notice
                icon={CloudOffIcon}
                tone="neutral"
                message="Only recent logs are available offline."
              />
            </Column>
          )
        }
        placeholder={
          <>
            {isSortedByDate && <SectionLabelPlaceholder />}
            <HistoryRowsPlaceholder hasDayColumn={hasDayColumn} />
          </>
        }
        empty={
          isHistoryEmpty ? (
            <NoLogsMessage isOwn={isOwn} />
          ) : (
            <NothingFound description="No log matches these filters." />
          )
        }
        renderItem={({ item, index }) => (
          <>
            {isSortedByDate && getMonthKey(item) !== getMonthKey(history.items?.[index - 1]) && (
              <SectionLabel title={formatDate(item.listened_on, 'MMMM yyyy')} />
            )}
            <HistoryRow entry={item} isOwn={isOwn} hasDayColumn={hasDayColumn} />
          </>
        )}
      />
    </Screen>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  filters: { paddingRight: GUTTER },
  // The year chips scroll behind this edge.
  sort: { paddingLeft: spacing.sm, borderLeftWidth: 1, borderLeftColor: colors.divider },
}));
