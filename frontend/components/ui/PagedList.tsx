import type { FlashListProps } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PagedResult } from '@/hooks/queries/queryHelpers';
import { isOnlineFailure } from '@/services/api/errors';
import { spacing } from '@/theme/metrics';

import { List } from './List';
import { LoadFailure, LoadFailureNotice } from './LoadFailure';
import { PullToRefresh } from './PullToRefresh';
import { Spinner } from './Spinner';

type Props<TItem> = Omit<FlashListProps<TItem>, 'data'> & {
  result: PagedResult<TItem>;
  placeholder?: ReactElement;
  empty: ReactElement | null;
  /** Replaces the full-size failure when the list is offline and has no cached items. */
  offlineNotice?: ReactElement;
  header?: ReactNode;
  /** Shown after the last page. */
  footer?: ReactElement | null;
  /** The screen of a catalog list reports a failed refresh itself, together with other outages. */
  isCatalog?: boolean;
};

/** A list with pull to refresh, further pages, and its loading, empty, error and offline states. */
export function PagedList<TItem extends { id: string | number }>({
  result,
  placeholder,
  empty,
  offlineNotice,
  header,
  footer,
  isCatalog,
  ...props
}: Props<TItem>) {
  const { items, error, isFetching, hasNextPage, isNextPageError } = result;

  // onEndReached fires once. As state, the request is also made if it was cancelled or had to wait.
  const [reachedItemId, setReachedItemId] = useState<TItem['id']>();
  const lastItemId = items?.[items.length - 1]?.id;
  const needsNextPage =
    reachedItemId === lastItemId && hasNextPage && !isFetching && !isNextPageError;
  const fetchNextPage = useEffectEvent(() => result.fetchNextPage());
  useEffect(() => {
    if (needsNextPage) fetchNextPage();
  }, [needsNextPage]);

  const hasRefreshFailed = items !== undefined && !isNextPageError && isOnlineFailure(error);

  function renderEmptyState() {
    if (items) return empty;
    if (!error) return placeholder;
    if (offlineNotice && !isOnlineFailure(error)) return offlineNotice;
    return <LoadFailure state={result} isCatalog={isCatalog} />;
  }

  function renderFooter() {
    if (!hasNextPage) return items?.length ? footer : null;
    if (isNextPageError)
      return (
        <LoadFailureNotice
          state={{ ...result, refetch: result.fetchNextPage }}
          isCatalog={isCatalog}
        />
      );
    return (
      <View style={styles.spinner}>
        <Spinner />
      </View>
    );
  }

  return (
    <List
      data={items ?? []}
      onEndReached={() => setReachedItemId(lastItemId)}
      onEndReachedThreshold={1.5}
      refreshControl={<PullToRefresh onRefresh={result.refreshList} />}
      ListHeaderComponent={
        <>
          {header}
          {hasRefreshFailed && !isCatalog && <LoadFailureNotice state={result} />}
        </>
      }
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={renderFooter()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ spinner: { padding: spacing.xl } });
