import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { AppFrame } from '@/components/shell/AppFrame';
import { useRunOffer } from '@/src/runs/useRunScreen';
import { useSessionState } from '@/src/store/accountStore';

export { CrashNotice as ErrorBoundary } from '@/components/shell/CrashNotice';

// The live run and its summary stand outside every guard: an expired token never interrupts a run.
function Screens(): ReactNode {
  const standing = useSessionState().account?.standing;
  useRunOffer();
  return (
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
      <Stack.Protected guard={standing === 'leaving'}>
        <Stack.Screen name="leaving" />
      </Stack.Protected>
      <Stack.Protected guard={standing === 'suspended'}>
        <Stack.Screen name="suspended" />
      </Stack.Protected>
      <Stack.Protected guard={standing !== undefined && standing !== 'leaving'}>
        <Stack.Screen name="delete-account" />
      </Stack.Protected>
    </Stack>
  );
}

export default function RootLayout(): ReactNode {
  return (
    <AppFrame>
      <Screens />
    </AppFrame>
  );
}
