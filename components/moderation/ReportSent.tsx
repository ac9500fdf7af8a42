import type { TargetType } from '@lamppost/core';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { goBack, Screen } from '@/components/ui/Screen';

export function ReportSent({ type }: { type: TargetType }): ReactNode {
  const advice = type === 'station' ? '' : ' You can also block a runner from their profile.';
  return (
    <Screen footer={<Button label="Done" onPress={goBack} />}>
      <Notice
        icon={ShieldCheck}
        title="Thanks for telling us"
        message={`A moderator will look at this ${type}.${advice}`}
      />
    </Screen>
  );
}
