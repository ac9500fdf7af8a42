import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';

export function CrashNotice({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen onBack={null}>
      <Notice
        icon={CircleAlert}
        title="This screen stumbled"
        message="Your runs are safe, and one under way is still being recorded."
      >
        <Button label="Try again" onPress={retry} />
      </Notice>
    </Screen>
  );
}
