import { useState, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { CodeField } from '@/components/ui/CodeField';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useCodeSignIn, useSignInMail } from '@/src/account/useSignIn';
import { showFailure, showToast } from '@/src/store/toastStore';

interface SignInCodeFormProps {
  email: string;
  banner: ReactNode;
  onBack: () => void;
}

export function SignInCodeForm({ email, banner, onBack }: SignInCodeFormProps): ReactNode {
  const [typed, setTyped] = useState('');
  const signIn = useCodeSignIn(email);
  const mail = useSignInMail();
  const submit = (): void => signIn.mutate(typed);
  const resend = (): void =>
    mail.mutate(email, {
      onSuccess: () => showToast('We sent a new link and code.'),
      onError: showFailure,
    });

  return (
    <Screen
      onBack={onBack}
      footer={
        <>
          <Button label="Sign in" busy={signIn.isPending} onPress={submit} />
          <Button label="Send it again" variant="ghost" busy={mail.isPending} onPress={resend} />
        </>
      }
    >
      <Text variant="title">Check your e-mail</Text>
      <Text tone="muted">
        We wrote to <Text variant="strong">{email}</Text>. Open the link on this phone, or type the
        code here.
      </Text>
      {banner}
      <CodeField
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        error={signIn.error}
      />
    </Screen>
  );
}
