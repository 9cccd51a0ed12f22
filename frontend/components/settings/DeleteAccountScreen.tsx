import { Screen } from '@/components/shell/Screen';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { ScrollArea } from '@/components/ui/List';
import { StateMessage } from '@/components/ui/StateMessage';
import { useAccount } from '@/hooks/account/useAccount';
import { useDeleteAccount } from '@/hooks/account/useDeleteAccount';
import { useExport } from '@/hooks/queries/exports';
import { ShareIcon, TrashIcon } from '@/theme/icons';

export function DeleteAccountScreen() {
  const { confirmDeletion, isDeleting } = useDeleteAccount(useAccount().eraseData);
  const { shareExport, isExporting } = useExport('csv');
  return (
    <Screen title="Delete account">
      <ScrollArea>
        <StateMessage
          icon={TrashIcon}
          tone="error"
          title="This deletes everything"
          description="Your profile, logs, ratings, reviews, likes, follows and lists are removed at once and can’t be restored. Your handle becomes free for others."
        />
        <Column gap="md" gutter>
          <Button
            title="Export my logs first"
            icon={ShareIcon}
            variant="secondary"
            busy={isExporting}
            onPress={shareExport}
          />
          <Button
            title="Delete my account"
            variant="destructive"
            busy={isDeleting}
            onPress={confirmDeletion}
          />
        </Column>
      </ScrollArea>
    </Screen>
  );
}
