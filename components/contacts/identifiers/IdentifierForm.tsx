import { ApiError, type AddedKind, type Audience } from '@lamppost/core';
import { useState, type ReactNode } from 'react';
import { EmailField } from '@/components/account/EmailField';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCodeRequest } from '@/src/friends/contacts/useVerification';
import { AudienceChoice } from './AudienceChoice';
import { CodeForm } from './CodeForm';
import { PhoneField } from './PhoneField';

const FORMS = {
  phone: { Field: PhoneField, title: 'What’s your number?', send: 'Text me a code' },
  email: { Field: EmailField, title: 'Add an e-mail address', send: 'E-mail me a code' },
};

const UNANSWERED = new ApiError('invalid', 'First choose who can find you by it.');

interface IdentifierFormProps {
  kind: AddedKind;
  initialText?: string;
  initialAudience: Audience | null;
  /** For onboarding, which has just asked. */
  hideAudience?: boolean;
  skipButton?: ReactNode;
  onBack?: (() => void) | null;
  onVerified: () => void;
}

/** Takes a number or an address, and then the code that proves it. */
export function IdentifierForm({
  kind,
  initialText = '',
  initialAudience,
  hideAudience = false,
  skipButton,
  onBack,
  onVerified,
}: IdentifierFormProps): ReactNode {
  const [typed, setTyped] = useState(initialText);
  const [audience, setAudience] = useState(initialAudience);
  const [hasTried, setTried] = useState(false);
  const request = useCodeRequest(kind);
  const { Field, title, send } = FORMS[kind];

  function submit(): void {
    setTried(true);
    if (audience) request.mutate(typed);
  }

  if (request.data && audience) {
    return (
      <CodeForm
        claim={{ kind, value: request.data, audience }}
        onBack={request.reset}
        onVerified={onVerified}
      />
    );
  }
  return (
    <Screen
      onBack={onBack}
      footer={
        <>
          {hasTried && !audience && <ErrorText error={UNANSWERED} />}
          <Button label={send} busy={request.isPending} onPress={submit} />
          {skipButton}
        </>
      }
    >
      <Text variant="title">{title}</Text>
      <Text tone="muted">
        It helps friends find you. It never shows on your profile, and can’t be used to sign in.
      </Text>
      <Field value={typed} onChangeText={setTyped} onSubmitEditing={submit} error={request.error} />
      {!hideAudience && <AudienceChoice value={audience} onChange={setAudience} />}
    </Screen>
  );
}
