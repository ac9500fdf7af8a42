import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AppFrame } from '@/components/shell/AppFrame';
import { useSessionState } from '@/src/store/accountStore';

export { CrashNotice as ErrorBoundary } from '@/components/shell/CrashNotice';

// The live run and its summary stand outside every guard: an expired token never interrupts a run.
export default function RootLayout(): ReactNode {
  const standing = useSessionState().account?.standing;
  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={standing === 'active'}>
          <Stack.Screen name="(runner)" />
        </Stack.Protected>
        <Stack.Protected guard={standing === undefined}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
        <Stack.Protected guard={standing === 'onboarding'}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </AppFrame>
  );
}
