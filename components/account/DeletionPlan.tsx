import { DAY_MS, DELETION_GRACE_DAYS, type DeletionTiming } from '@lamppost/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ChoiceGroup, type Choice } from '@/components/ui/ChoiceGroup';
import { Loaded } from '@/components/ui/QueryStates';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { calendarDay } from '@/src/account/dates';
import { useFootprint } from '@/src/account/useDeletion';
import { useOwnApple } from '@/src/account/useDeletionProof';
import { useHomePath } from '@/src/account/useHomePath';
import { useLooseEndsCheck } from '@/src/account/useLooseEnds';
import { useNow } from '@/src/hooks/useNow';
import { FootprintCard } from './FootprintCard';
import { UnfinishedRuns } from './UnfinishedRuns';

interface DeletionPlanProps {
  when: DeletionTiming;
  onChange: (when: DeletionTiming) => void;
  onDecided: () => void;
}

const timingsAt = (now: number): Choice<DeletionTiming>[] => [
  {
    value: 'later',
    label: `In ${DELETION_GRACE_DAYS} days, on ${calendarDay(now + DELETION_GRACE_DAYS * DAY_MS)}`,
    detail: 'Hidden from now. To cancel, sign in and tap “Keep my account”.',
  },
  { value: 'now', label: 'Now', detail: 'This cannot be undone.' },
];

export function DeletionPlan({ when, onChange, onDecided }: DeletionPlanProps): ReactNode {
  const footprint = useFootprint();
  const now = useNow();
  const apple = useOwnApple();
  const home = useHomePath();
  const mayGoOn = useLooseEndsCheck();
  const leave = (): void => (router.canGoBack() ? router.back() : router.replace(home));

  async function decide(): Promise<void> {
    if (await mayGoOn()) onDecided();
  }

  const footer = (
    <>
      <Text variant="small" tone="muted" centered>
        {apple ? 'You will confirm with Apple.' : 'We will e-mail you a code to confirm.'}
      </Text>
      <Button label="Delete my account" variant="danger" onPress={decide} />
      <Button label="Not now" variant="ghost" onPress={leave} />
    </>
  );
  return (
    <Screen title="Delete account" onBack={leave} footer={footprint.data && footer}>
      <UnfinishedRuns />
      <Loaded query={footprint}>
        {(counts) => (
          <>
            <FootprintCard footprint={counts} />
            <Section label="When">
              <ChoiceGroup label="When" choices={timingsAt(now)} value={when} onChange={onChange} />
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
