import { Stack } from 'expo-router';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { QueryScope } from '@/components/shell/QueryScope';
import { ThemeRoot } from '@/components/shell/ThemeRoot';
import { ToastOverlay } from '@/components/shell/ToastOverlay';
import { useAppStartup } from '@/hooks/useAppStartup';
import { useDeviceEvents } from '@/hooks/useDeviceEvents';
import { useSplashScreen } from '@/hooks/useSplashScreen';
import { useSessionStore } from '@/stores/sessionStore';

export { RecoveryScreen as ErrorBoundary } from '@/components/shell/RecoveryScreen';

export default function RootLayout() {
  const isStarted = useAppStartup();
  const { session } = useSessionStore();
  useDeviceEvents();
  // With a profile, AccountScope hides the splash screen once the cache has loaded.
  useSplashScreen({ isReady: isStarted && !session?.hasProfile });
  if (!isStarted) return null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeRoot>
          <QueryScope>
            <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
              <Stack.Protected guard={session?.hasProfile === true}>
                <Stack.Screen name="(app)" />
              </Stack.Protected>
              <Stack.Protected guard={session?.hasProfile === false}>
                <Stack.Screen name="onboarding" />
              </Stack.Protected>
              <Stack.Protected guard={session === null}>
                <Stack.Screen name="sign-in" />
              </Stack.Protected>
            </Stack>
          </QueryScope>
          <ToastOverlay />
        </ThemeRoot>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
