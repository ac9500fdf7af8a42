import { router } from 'expo-router';
import BookUser from 'lucide-react-native/icons/book-user';
import Eraser from 'lucide-react-native/icons/eraser';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import type { ReactNode } from 'react';
import { explainContacts } from '@/components/contacts/ContactsAccess';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useMatchList } from '@/src/friends/contacts/useContactMatches';
import { useDisconnectContacts, useSyncState } from '@/src/friends/contacts/useContactSync';

export function DiscoverySettings(): ReactNode {
  const isConnectedHere = useSyncState(({ connection }) => connection !== null);
  const serverHasBook = useMatchList().data?.connected ?? false;
  const disconnect = useDisconnectContacts();
  return (
    <Section label="Contacts">
      <Card variant="rows">
        <ListRow
          icon={UserRoundSearch}
          title="Who can find you"
          detail="By number or e-mail address"
          onPress={() => router.push('/settings/discovery')}
        />
        {isConnectedHere || serverHasBook ? (
          <ListRow
            icon={Eraser}
            title="Disconnect contacts"
            detail="Erases what we keep of them"
            onPress={disconnect.mutate}
          />
        ) : (
          <ListRow
            icon={BookUser}
            title="Connect contacts"
            detail="Find the runners among them"
            onPress={explainContacts}
          />
        )}
      </Card>
    </Section>
  );
}
