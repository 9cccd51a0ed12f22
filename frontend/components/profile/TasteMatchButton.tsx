import { router } from 'expo-router';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useTasteMatch } from '@/hooks/queries/tasteMatch';
import { SparklesIcon } from '@/theme/icons';

export function TasteMatchButton({
  userId,
  style,
}: {
  userId: string;
  style?: StyleProp<ViewStyle>;
}) {
  const percent = useTasteMatch(userId).data?.percent ?? null;
  return (
    <Button
      title={percent === null ? 'Taste match' : `${percent}% taste match`}
      icon={SparklesIcon}
      size="small"
      variant="secondary"
      onPress={() => router.navigate(`/user/${userId}/taste-match`)}
      style={style}
    />
  );
}
