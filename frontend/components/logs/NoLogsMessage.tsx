import { FIND_EPISODE_ACTION } from '@/components/search/searchActions';
import { StateMessage } from '@/components/ui/StateMessage';
import { HeadphonesIcon } from '@/theme/icons';

export function NoLogsMessage({ isOwn }: { isOwn: boolean }) {
  return (
    <StateMessage
      icon={HeadphonesIcon}
      title="No logs yet"
      description={
        isOwn ? 'Every episode you log is kept here.' : 'Episodes they log will show here.'
      }
      action={isOwn ? FIND_EPISODE_ACTION : undefined}
    />
  );
}
