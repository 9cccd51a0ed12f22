import { LoadFailureNotice } from '@/components/ui/LoadFailure';
import type { LoadState } from '@/hooks/queries/queryHelpers';
import { isOnlineFailure } from '@/services/api/errors';
import { useIsOffline } from '@/stores/connectivityStore';

type Props = {
  state: LoadState;
  /** The server answered from its cache because the catalog failed. */
  isCatalogUnavailable: boolean | undefined;
};

/** Shown beside cached catalog data that could not be refreshed. Offline has its own banner. */
export function CatalogNotice({ state, isCatalogUnavailable }: Props) {
  const isOffline = useIsOffline();
  const hasFailed = state.error ? isOnlineFailure(state.error) : isCatalogUnavailable;
  return hasFailed && !isOffline ? <LoadFailureNotice state={state} isCatalog /> : null;
}
