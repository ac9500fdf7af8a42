import type { ReactNode } from 'react';
import { IdentifierList } from '@/components/contacts/identifiers/IdentifierList';
import { NumberExpiry } from '@/components/contacts/identifiers/NumberExpiry';
import { Loaded } from '@/components/ui/QueryStates';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useIdentifiers } from '@/src/friends/contacts/useIdentifiers';

export default function DiscoveryScreen(): ReactNode {
  const query = useIdentifiers();
  return (
    <Screen title="Who can find you">
      <Text tone="muted">
        People who have saved one of these can find you, if you let them. None shows on your
        profile.
      </Text>
      <NumberExpiry />
      <Loaded query={query}>{(identifiers) => <IdentifierList identifiers={identifiers} />}</Loaded>
    </Screen>
  );
}
