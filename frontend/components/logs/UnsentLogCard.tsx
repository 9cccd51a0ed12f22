import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Panel } from '@/components/ui/Panel';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/account/useAccount';
import { useViewerLog } from '@/hooks/account/useOutbox';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { isRefusal, type OutboxEntry } from '@/services/offline/OutboxTable';
import { useDependencies } from '@/services/platform/dependencies';
import { collapseBlankLines } from '@/utils/text';

import { LogMarks } from './LogMarks';
import { UnsentBadge } from './UnsentBadge';

const STATUS_EXPLANATIONS: Record<OutboxEntry['status'], string> = {
  sending: 'Sending…',
  pending: 'Saved on this phone. It’s sent as soon as Afterlisten can be reached.',
  notFound: 'This episode is no longer in the catalog, so the log couldn’t be saved.',
  refused: 'This log wasn’t accepted. Check its date and text, then save it again.',
};

/** An outbox entry with its text and what the user can do about it. `children` lead the card. */
export function UnsentLogCard({ entry, children }: { entry: OutboxEntry; children?: ReactNode }) {
  const { outbox } = useAccount();
  const { confirmAction } = useDependencies();
  const { openLogEditor } = useAppNavigation();
  const log = useViewerLog(entry.episode);
  const isRefused = isRefusal(entry.status);

  async function confirmDiscard() {
    const isConfirmed = await confirmAction({
      title: 'Discard this change?',
      message: 'What you entered is removed from this phone.',
      confirmTitle: 'Discard',
    });
    if (isConfirmed) await outbox.removeEntry(entry.id);
  }

  return (
    <Panel role="article">
      {children}
      <Row gap="sm" spaceBetween>
        <UnsentBadge episodeId={entry.episode.id} />
        {log ? (
          <LogMarks log={log} />
        ) : (
          <Text variant="captionStrong" color="textSecondary">
            Log deleted
          </Text>
        )}
      </Row>
      {log?.review && (
        <Text paragraph selectable>
          {collapseBlankLines(log.review)}
        </Text>
      )}
      <Text variant="caption" color="textTertiary">
        {STATUS_EXPLANATIONS[entry.status]}
      </Text>
      <Row gap="sm">
        <Button
          title={log ? 'Edit' : 'Log again'}
          size="small"
          variant={entry.status === 'refused' ? 'primary' : 'secondary'}
          onPress={() => openLogEditor(entry.episode)}
        />
        {isRefused && (
          <Button title="Discard" size="small" variant="destructive" onPress={confirmDiscard} />
        )}
      </Row>
    </Panel>
  );
}
