import { Text } from '@/components/ui/Text';
import { useHasDraft } from '@/hooks/account/useHasDraft';

export function DraftNote({ episodeId }: { episodeId: number }) {
  if (!useHasDraft(episodeId)) return null;
  return (
    <Text variant="caption" color="textSecondary" centered>
      You have an unsaved draft
    </Text>
  );
}
