import type { ReactNode } from 'react';
import { ErrorText } from '@/components/ui/ErrorText';
import { Text } from '@/components/ui/Text';
import { useAbout } from '@/src/account/useAbout';
import { useAppleSignIn } from '@/src/account/useSignIn';
import { useServices } from '@/src/hooks/useServices';
import { CONTROL_HEIGHT, radius, useScheme } from '@/src/theme';

export function AppleSignIn(): ReactNode {
  const { apple } = useServices().devices;
  const scheme = useScheme();
  const signIn = useAppleSignIn();
  const isOffered = useAbout().data?.offers.apple ?? true;
  if (!apple || !isOffered) return null;

  return (
    <>
      <Text tone="muted" centered>
        or
      </Text>
      <apple.Button
        scheme={scheme}
        height={CONTROL_HEIGHT}
        cornerRadius={radius.control}
        onPress={() => {
          if (!signIn.isPending) signIn.mutate();
        }}
      />
      <ErrorText error={signIn.error} />
    </>
  );
}
