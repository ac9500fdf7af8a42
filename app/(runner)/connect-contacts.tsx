import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ContactsExplanation } from '@/components/contacts/ContactsExplanation';
import { Button } from '@/components/ui/Button';

const showFriends = (): void => router.dismissTo('/friends');

export default function ConnectContactsScreen(): ReactNode {
  return (
    <ContactsExplanation
      onAnswered={showFriends}
      skipButton={<Button label="Search by name instead" variant="ghost" onPress={showFriends} />}
    />
  );
}
