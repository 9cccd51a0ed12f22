import { Column } from '@/components/ui/Layout';
import { StateMessage, type StateMessageProps } from '@/components/ui/StateMessage';
import { useTheme } from '@/theme/theme';

export function MessageScreen(props: StateMessageProps) {
  const { colors } = useTheme();
  return (
    <Column fill style={{ backgroundColor: colors.page }}>
      <StateMessage {...props} />
    </Column>
  );
}
