import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { router } from 'expo-router';
import { useHomePath } from '@/src/account/useHomePath';

export default function NotFoundScreen(): ReactNode {
  const home = useHomePath();
  return (
    <Screen onBack={null}>
      <Notice
        icon={Signpost}
        title="Wrong turn"
        message="This link doesn’t lead anywhere in Lamppost."
      >
        <Button label="Back to Lamppost" onPress={() => router.dismissTo(home)} />
      </Notice>
    </Screen>
  );
}
