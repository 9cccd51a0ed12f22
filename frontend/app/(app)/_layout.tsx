import { Stack } from 'expo-router';

import { AccountScope } from '@/components/shell/AccountScope';
import { QueryScope } from '@/components/shell/QueryScope';
import { useSessionStore } from '@/stores/sessionStore';

export const unstable_settings = { anchor: '(tabs)' };

const MODAL_OPTIONS = { presentation: 'modal', animation: 'slide_from_bottom' } as const;

export default function SignedInLayout() {
  const { session } = useSessionStore();
  if (!session) return null;
  return (
    <QueryScope key={session.userId}>
      <AccountScope session={session}>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="log/[episodeId]" options={MODAL_OPTIONS} />
          <Stack.Screen name="edit-profile" options={MODAL_OPTIONS} />
          <Stack.Screen name="report" options={MODAL_OPTIONS} />
        </Stack>
      </AccountScope>
    </QueryScope>
  );
}
