import CirclePause from 'lucide-react-native/icons/circle-pause';
import type { ReactNode } from 'react';
import { SensorRows } from '@/components/sensors/SensorRows';
import { Card } from '@/components/ui/Card';
import { ErrorText } from '@/components/ui/ErrorText';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAccountUpdate } from '@/src/account/useAccountChanges';
import { useAccount } from '@/src/store/accountStore';
import { useOpenRun } from '@/src/store/liveRunStore';

export function RunningSettings(): ReactNode {
  const { autoPause } = useAccount();
  const update = useAccountUpdate();
  const isRunning = useOpenRun(({ phase }) => phase !== 'finished');
  return (
    <Section
      label="Running"
      note={isRunning ? 'A change to auto-pause applies from your next run.' : undefined}
    >
      <Card variant="rows">
        <SwitchRow
          icon={CirclePause}
          title="Auto-pause"
          detail="The clock stops when you do"
          value={update.isPending ? (update.variables.autoPause ?? autoPause) : autoPause}
          onChange={(isOn) => update.mutate({ autoPause: isOn })}
        />
        <SensorRows />
      </Card>
      <ErrorText error={update.error} />
    </Section>
  );
}
