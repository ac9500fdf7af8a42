import { CODE_LIFETIME_MINUTES } from '@lamppost/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { LampMark } from '@/components/ui/LampMark';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSignInMail } from '@/src/account/useSignIn';
import { space } from '@/src/theme';
import { AppleSignIn } from './AppleSignIn';
import { EmailField } from './EmailField';

interface SignInFormProps {
  lastEmail: string;
  banner: ReactNode;
  onMailed: (email: string) => void;
}

export function SignInForm({ lastEmail, banner, onMailed }: SignInFormProps): ReactNode {
  const [typed, setTyped] = useState(lastEmail);
  const mail = useSignInMail();
  const send = (): void => mail.mutate(typed, { onSuccess: onMailed });

  return (
    <Screen onBack={null}>
      <Column gap="md" style={styles.form}>
        <Column style={styles.brand}>
          <LampMark height={128} />
          <Text variant="brand" role="heading" style={styles.name}>
            Lamppost
          </Text>
          <Text tone="muted">Your neighborhood runs here.</Text>
        </Column>
        {banner}
        <EmailField
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={send}
          error={mail.error}
        />
        <Button label="Send me a sign-in link" busy={mail.isPending} onPress={send} />
        <AppleSignIn />
        <Text variant="small" tone="muted" centered style={styles.name}>
          No password. The link works once, for {CODE_LIFETIME_MINUTES} minutes.
        </Text>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, justifyContent: 'center' },
  brand: { alignItems: 'center', marginBottom: space.xl },
  name: { marginTop: space.md },
});
