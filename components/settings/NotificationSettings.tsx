import { SWITCHABLE_KINDS, type SwitchableKind } from '@lamppost/core';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/QueryStates';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import {
  useNotificationSwitch,
  useNotificationSwitches,
} from '@/src/inbox/useNotificationSwitches';

const TITLES: Record<SwitchableKind, string> = {
  follow: 'New followers',
  request: 'Follow requests',
  approval: 'Approved requests',
  cheer: 'Cheers',
  comment: 'Comments',
};

function KindSwitch({ kind, isSavedOn }: { kind: SwitchableKind; isSavedOn: boolean }): ReactNode {
  const [isOn, setOn] = useNotificationSwitch(kind, isSavedOn);
  return <SwitchRow title={TITLES[kind]} value={isOn} onChange={setOn} />;
}

export function NotificationSettings(): ReactNode {
  return (
    <Section
      label="Notifications"
      note="They wait in your inbox, and pop up while Lamppost is open."
    >
      <Loaded query={useNotificationSwitches()}>
        {({ switchedOff }) => (
          <Card variant="rows">
            {SWITCHABLE_KINDS.map((kind) => (
              <KindSwitch key={kind} kind={kind} isSavedOn={!switchedOff.includes(kind)} />
            ))}
          </Card>
        )}
      </Loaded>
    </Section>
  );
}
