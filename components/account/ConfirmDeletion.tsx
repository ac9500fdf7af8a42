import { DELETION_GRACE_DAYS, type DeletionTiming } from '@lamppost/core';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { Banner, type BannerProps } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { CodeField } from '@/components/ui/CodeField';
import { ErrorText } from '@/components/ui/ErrorText';
import { Spinner } from '@/components/ui/QueryStates';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import {
  useDeleteWithApple,
  useDeleteWithCode,
  useDeletionMail,
  useOwnApple,
} from '@/src/account/useDeletionProof';
import type { AppleDevice } from '@/src/devices/apple';
import { useAccount } from '@/src/store/accountStore';
import { showToast } from '@/src/store/toastStore';
import { CONTROL_HEIGHT, radius, useScheme } from '@/src/theme';

interface StepProps {
  when: DeletionTiming;
  onBack: () => void;
}

const CONSEQUENCES: Record<DeletionTiming, BannerProps> = {
  later: {
    text: `Your account is hidden and removed from this phone at once. We erase it in ${DELETION_GRACE_DAYS} days.`,
  },
  now: {
    text: 'Your account is erased right away. This cannot be undone.',
    tone: 'danger',
    icon: TriangleAlert,
  },
};

function ByCode({ when, onBack }: StepProps): ReactNode {
  const { email } = useAccount();
  const [typed, setTyped] = useState('');
  const mail = useDeletionMail();
  const deletion = useDeleteWithCode(when);

  function resend(): void {
    deletion.reset();
    mail.mutate(undefined, { onSuccess: () => showToast('We sent a new code.') });
  }

  const footer = (
    <>
      <Button
        label={when === 'now' ? 'Erase my account now' : 'Delete my account'}
        variant="danger"
        busy={deletion.isPending}
        onPress={() => deletion.mutate(typed)}
      />
      <Button label="Send it again" variant="ghost" busy={mail.isPending} onPress={resend} />
    </>
  );
  return (
    <Screen onBack={onBack} footer={footer}>
      <Text variant="title">Confirm it’s you</Text>
      <Text tone="muted">
        Type the code that we {mail.isSuccess ? 'sent' : 'send'} to{' '}
        <Text variant="strong">{email}</Text>.
      </Text>
      <CodeField value={typed} onChangeText={setTyped} error={deletion.error ?? mail.error} />
      <Banner {...CONSEQUENCES[when]} />
    </Screen>
  );
}

function ByApple({
  when,
  onBack,
  apple,
  onUseCode,
}: StepProps & { apple: AppleDevice; onUseCode: () => void }): ReactNode {
  const { email } = useAccount();
  const scheme = useScheme();
  const deletion = useDeleteWithApple(when);
  const footer = (
    <>
      <apple.Button
        scheme={scheme}
        height={CONTROL_HEIGHT}
        cornerRadius={radius.control}
        onPress={() => {
          if (!deletion.isPending) deletion.mutate();
        }}
      />
      {email && <Button label="E-mail me a code instead" variant="ghost" onPress={onUseCode} />}
    </>
  );
  return (
    <Screen onBack={onBack} footer={footer}>
      <Text variant="title">Confirm it’s you</Text>
      <Text tone="muted">
        Signing in with Apple once more is the last step, and deletes your Lamppost account.
      </Text>
      <Banner {...CONSEQUENCES[when]} />
      <ErrorText error={deletion.error} />
      {deletion.isPending && <Spinner />}
    </Screen>
  );
}

export function ConfirmDeletion(step: StepProps): ReactNode {
  const apple = useOwnApple();
  const [prefersCode, setPrefersCode] = useState(false);
  if (!apple || prefersCode) return <ByCode {...step} />;
  return <ByApple {...step} apple={apple} onUseCode={() => setPrefersCode(true)} />;
}
