import type { ReactNode } from 'react';
import { ContactMatches } from '@/components/contacts/ContactMatches';
import { ContactsExplanation } from '@/components/contacts/ContactsExplanation';
import { MeansNobodyBanner } from '@/components/contacts/identifiers/AudienceChoice';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { canReadContacts } from '@/src/devices/contacts';
import { useContactChecks } from '@/src/friends/contacts/useContactChecks';
import { useSyncState } from '@/src/friends/contacts/useContactSync';
import type { StepProps } from './step';

export function ContactsStep({ onBack, onDone, isFinishing, audience }: StepProps): ReactNode {
  const access = useSyncState((state) => state.access);
  const isConnected = useSyncState(({ connection }) => connection !== null);
  useContactChecks();

  if (access === 'blocked' || (isConnected && canReadContacts(access))) {
    return (
      <Screen onBack={onBack} footer={<Button label="Done" busy={isFinishing} onPress={onDone} />}>
        <Text variant="title">Follow your friends</Text>
        <ContactMatches />
      </Screen>
    );
  }
  return (
    <ContactsExplanation
      onBack={onBack}
      skipButton={
        <Button label="Skip for now" variant="ghost" busy={isFinishing} onPress={onDone} />
      }
    >
      {access === 'denied' && (
        <Banner text="You didn’t allow contacts. You can connect them later, under Friends." />
      )}
      {audience === 'contacts' && <MeansNobodyBanner />}
    </ContactsExplanation>
  );
}
