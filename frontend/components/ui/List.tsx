import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useRef } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { spacing } from '@/theme/metrics';

const SCROLL_PROPS = {
  contentContainerStyle: { flexGrow: 1, paddingTop: spacing.sm, paddingBottom: spacing.xl },
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
  // Lets a hardware keyboard scroll content that holds no control.
  tabIndex: 0,
} satisfies ScrollViewProps;

// Rows are added at the top only after the user's own action, so they should come into view.
const VISIBLE_CONTENT_POSITION = { disabled: true };

function getItemKey(item: { id: string | number }): string {
  return String(item.id);
}

/** A screen's virtualized list. A second tap on the tab scrolls it to the top. */
export function List<TItem extends { id: string | number }>(props: FlashListProps<TItem>) {
  const ref = useRef<FlashListRef<TItem>>(null);
  useScrollToTop(ref);
  return (
    <FlashList
      ref={ref}
      keyExtractor={getItemKey}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      {...SCROLL_PROPS}
      {...props}
    />
  );
}

/** A screen's scrolling content of bounded length. */
export function ScrollArea(props: ScrollViewProps) {
  const ref = useRef<ScrollView>(null);
  useScrollToTop(ref);
  return <ScrollView ref={ref} {...SCROLL_PROPS} {...props} />;
}
