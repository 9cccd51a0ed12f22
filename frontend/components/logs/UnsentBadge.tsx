import { Badge } from '@/components/ui/Badge';
import { useOutboxEntry } from '@/hooks/account/useOutbox';
import { CircleAlertIcon, ClockIcon } from '@/theme/icons';

const PENDING_BADGE = { title: 'Pending', tone: 'warning', icon: ClockIcon } as const;
const REFUSED_BADGE = { title: 'Not saved', tone: 'error', icon: CircleAlertIcon } as const;

/** The badge of the viewer's unsent write for `episodeId`, if it needs one. */
export function useUnsentBadge(episodeId: number) {
  const status = useOutboxEntry(episodeId)?.status;
  if (status === undefined || status === 'sending') return null;
  return status === 'pending' ? PENDING_BADGE : REFUSED_BADGE;
}

export function UnsentBadge({ episodeId }: { episodeId: number }) {
  const badge = useUnsentBadge(episodeId);
  return badge && <Badge {...badge} />;
}
