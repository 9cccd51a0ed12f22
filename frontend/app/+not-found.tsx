import { MessageScreen } from '@/components/shell/MessageScreen';
import { goBack } from '@/hooks/useAppNavigation';
import { useSplashScreen } from '@/hooks/useSplashScreen';
import { CompassIcon } from '@/theme/icons';

export default function NotFoundRoute() {
  useSplashScreen({ isReady: true });
  return (
    <MessageScreen
      icon={CompassIcon}
      tone="neutral"
      title="This link leads nowhere"
      description="It may be mistyped or out of date."
      action={{ title: 'Back to Afterlisten', onPress: goBack }}
    />
  );
}
