import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { StateMessage, type StateMessageProps } from '@/components/ui/StateMessage';
import { useIsOffline } from '@/stores/connectivityStore';
import { CloudOffIcon } from '@/theme/icons';

const OFFLINE_TITLE = 'Search needs a connection';

export function OfflineSearchMessage(props: Pick<StateMessageProps, 'description' | 'action'>) {
  return <StateMessage icon={CloudOffIcon} tone="neutral" title={OFFLINE_TITLE} {...props} />;
}

/** Shown above cached content while the app is offline. */
export function OfflineSearchNotice() {
  if (!useIsOffline()) return null;
  return (
    <Column gutter>
      <Notice icon={CloudOffIcon} tone="neutral" message={OFFLINE_TITLE} />
    </Column>
  );
}
