import type { ReactNode } from 'react';
import { AudienceChoice } from '@/components/contacts/identifiers/AudienceChoice';
import { FollowPolicyChoice } from '@/components/friends/FollowPolicyChoice';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAudienceChange } from '@/src/friends/contacts/useIdentifiers';
import { useAccount } from '@/src/store/accountStore';
import type { StepProps } from './step';

export function PrivacyStep({ onBack, onDone, audience, onAudience }: StepProps): ReactNode {
  const { followPolicy } = useAccount();
  const change = useAudienceChange();
  const isAnswered = audience !== null && followPolicy !== null;

  return (
    <Screen
      onBack={onBack}
      footer={
        <Button
          label={isAnswered ? 'Continue' : 'Answer both to continue'}
          disabled={!isAnswered}
          busy={change.isPending}
          onPress={() => audience && change.mutate({ audience }, { onSuccess: onDone })}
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
        <FollowPolicyChoice />
      </Section>
    </Screen>
  );
}
