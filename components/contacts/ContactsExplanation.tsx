import BellOff from 'lucide-react-native/icons/bell-off';
import Eraser from 'lucide-react-native/icons/eraser';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ExplainedPoint } from '@/components/ui/ExplainedPoint';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useConnectContacts } from '@/src/friends/contacts/useContactSync';

interface ContactsExplanationProps {
  /** The way on without contacts. */
  skipButton: ReactNode;
  onBack?: (() => void) | null;
  /** Called once the runner has answered the system's prompt, either way. */
  onAnswered?: () => void;
  children?: ReactNode;
}

/** What always comes right before the system's prompt. */
export function ContactsExplanation({
  skipButton,
  onBack,
  onAnswered,
  children,
}: ContactsExplanationProps): ReactNode {
  const connect = useConnectContacts();
  return (
    <Screen
      onBack={onBack}
      footer={
        <>
          <Button
            label="Continue"
            busy={connect.isPending}
            onPress={() => connect.mutate(undefined, { onSuccess: onAnswered })}
          />
          {skipButton}
        </>
      }
    >
      <Text variant="title">See who you already know</Text>
      <Column gap="lg">
        <ExplainedPoint
          icon={Smartphone}
          title="Your address book stays here"
          detail="Names never leave this phone. We send hashes of numbers and e-mail addresses to our server."
        />
        <ExplainedPoint
          icon={BellOff}
          title="Nobody is messaged"
          detail="We never write to your contacts, or tell them that you looked."
        />
        <ExplainedPoint
          icon={Eraser}
          title="Undo it any time"
          detail="We keep a keyed copy of the hashes to spot new friends. Disconnect, and it is erased."
        />
      </Column>
      {children}
    </Screen>
  );
}
