import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CatalogNotice } from '@/components/catalog/CatalogNotice';
import { LoadFailureNotice } from '@/components/ui/LoadFailure';
import { SectionLabel } from '@/components/ui/SectionLabel';
import type { ListResult } from '@/hooks/queries/queryHelpers';
import { isOnlineFailure } from '@/services/api/errors';

type Props<TItem> = {
  title: string;
  result: ListResult<TItem>;
  placeholder: ReactNode;
  isCatalog?: boolean;
  children: (items: TItem[]) => ReactNode;
};

/** A titled list that loads and fails on its own, and is hidden when it has no items. */
export function ContentSection<TItem>({
  title,
  result,
  placeholder,
  isCatalog,
  children,
}: Props<TItem>) {
  const { items, error, isCatalogUnavailable, isCatalogPending } = result;
  const hasRefreshFailed = isOnlineFailure(error);
  if (items?.length === 0 && !isCatalogUnavailable && !hasRefreshFailed) return null;
  return (
    <View role="region" aria-label={title}>
      <SectionLabel title={title} note={isCatalogPending ? 'Still searching…' : undefined} />
      {items && isCatalog && (
        <CatalogNotice state={result} isCatalogUnavailable={isCatalogUnavailable} />
      )}
      {items && !isCatalog && hasRefreshFailed && <LoadFailureNotice state={result} />}
      {items && children(items)}
      {!items && (error ? <LoadFailureNotice state={result} isCatalog={isCatalog} /> : placeholder)}
    </View>
  );
}
