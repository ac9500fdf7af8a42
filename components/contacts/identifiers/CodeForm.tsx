import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { CodeField } from '@/components/ui/CodeField';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import {
  useCodeRequest,
  useVerification,
  type Claim,
} from '@/src/friends/contacts/useVerification';
import { showFailure, showToast } from '@/src/store/toastStore';
import { shownValue } from './wording';

interface CodeFormProps {
  claim: Claim;
  onBack: () => void;
  onVerified: () => void;
}

export function CodeForm({ claim, onBack, onVerified }: CodeFormProps): ReactNode {
  const [typed, setTyped] = useState('');
  const verification = useVerification(claim);
  const request = useCodeRequest(claim.kind);
  const submit = (): void => verification.mutate(typed, { onSuccess: onVerified });
  const resend = (): void =>
    request.mutate(claim.value, {
      onSuccess: () => showToast('We sent a new code.'),
      onError: showFailure,
    });

  return (
    <Screen
      onBack={onBack}
      footer={
        <>
          <Button label="Verify" busy={verification.isPending} onPress={submit} />
          <Button label="Send it again" variant="ghost" busy={request.isPending} onPress={resend} />
        </>
      }
    >
      <Text variant="title">Check your {claim.kind === 'phone' ? 'texts' : 'e-mail'}</Text>
      <Text tone="muted">
        We sent a code to <Text variant="strong">{shownValue(claim)}</Text>.
      </Text>
      <CodeField
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        error={verification.error}
      />
    </Screen>
  );
}
