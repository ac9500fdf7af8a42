import { router } from 'expo-router';
import BookLock from 'lucide-react-native/icons/book-lock';
import BookUser from 'lucide-react-native/icons/book-user';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { canReadContacts } from '@/src/devices/contacts';
import { useChooseMoreContacts, useSyncState } from '@/src/friends/contacts/useContactSync';
import { useServices } from '@/src/hooks/useServices';
import { StateCard } from './StateCard';

export function explainContacts(): void {
  router.push('/connect-contacts');
}

/** What stands between the app and the whole address book, if anything does. */
export function ContactsAccess(): ReactNode {
  const { openSystemSettings } = useServices().devices;
  const access = useSyncState((state) => state.access);
  const isConnected = useSyncState(({ connection }) => connection !== null);
  const chooseMore = useChooseMoreContacts();
  if (access === null) return null;

  const allow =
    access === 'blocked'
      ? { label: 'Open settings', onPress: openSystemSettings }
      : { label: 'Allow access', onPress: explainContacts };
  const locked = (title: string, detail: string): ReactNode => (
    <StateCard icon={BookLock} title={title} detail={detail} action={allow} />
  );

  if (isConnected && !canReadContacts(access)) {
    return locked(
      'Contacts access was turned off',
      'Your matches stay, but we can’t look for new friends.',
    );
  }
  if (access === 'blocked') {
    return locked(
      'Contacts are off for Lamppost',
      'Turn them on in your phone’s settings, or search by name.',
    );
  }
  if (access === 'denied') {
    return locked('You didn’t allow contacts', 'You can change your mind, or search by name.');
  }
  if (!isConnected) {
    return (
      <StateCard
        icon={BookUser}
        title="Who do you know here?"
        detail="Find the runners among your contacts."
        action={{ label: 'Connect contacts', variant: 'primary', onPress: explainContacts }}
      />
    );
  }
  return (
    access === 'limited' && (
      <Banner
        text="We see only the contacts you picked."
        action={{ label: 'Choose more', onPress: chooseMore.mutate }}
      />
    )
  );
}
