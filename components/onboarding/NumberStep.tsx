import type { ReactNode } from 'react';
import { IdentifierForm } from '@/components/contacts/identifiers/IdentifierForm';
import { shownValue } from '@/components/contacts/identifiers/wording';
import { Button } from '@/components/ui/Button';
import { useIdentifier } from '@/src/friends/contacts/useIdentifiers';
import type { StepProps } from './step';

export function NumberStep({ onBack, onDone, audience }: StepProps): ReactNode {
  const verified = useIdentifier('phone');
  return (
    <IdentifierForm
      kind="phone"
      initialAudience={audience}
      hideAudience
      skipButton={
        <Button
          label={verified ? `Keep ${shownValue(verified)}` : 'Skip for now'}
          variant="ghost"
          onPress={onDone}
        />
      }
      onBack={onBack}
      onVerified={onDone}
    />
  );
}
