import { useState, type ReactNode } from 'react';
import { AudienceChoice } from '@/components/contacts/identifiers/AudienceChoice';
import { FollowPolicyChoice } from '@/components/friends/FollowPolicyChoice';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAccountUpdate } from '@/src/account/useAccountChanges';
import { useAudienceChange } from '@/src/friends/contacts/useIdentifiers';
import { useAccount } from '@/src/store/accountStore';
import { showFailure } from '@/src/store/toastStore';
import type { StepProps } from './step';

export function PrivacyStep({ onBack, onDone, audience, onAudience }: StepProps): ReactNode {
  const [followPolicy, setFollowPolicy] = useState(useAccount().followPolicy);
  const audienceChange = useAudienceChange();
  const accountUpdate = useAccountUpdate();
  const isAnswered = audience !== null && followPolicy !== null;

  // The policy is saved last, since it is what lets others find the account.
  function save(): void {
    if (!isAnswered) return;
    const savePolicy = (): void =>
      accountUpdate.mutate({ followPolicy }, { onSuccess: onDone, onError: showFailure });
    audienceChange.mutate({ audience }, { onSuccess: savePolicy });
  }

  return (
    <Screen
      onBack={onBack}
      footer={
        <Button
          label={isAnswered ? 'Continue' : 'Answer both to continue'}
          disabled={!isAnswered}
          busy={audienceChange.isPending || accountUpdate.isPending}
          onPress={save}
        />
      }
    >
      <Text variant="title">Choose your circle</Text>
      <AudienceChoice
        label="Who can find you by e-mail or number"
        value={audience}
        onChange={onAudience}
      />
      <Section
        label="Who can follow you"
        note="In Settings you can change both, and keep your name out of search."
      >
        <FollowPolicyChoice value={followPolicy} onChange={setFollowPolicy} />
      </Section>
    </Screen>
  );
}
