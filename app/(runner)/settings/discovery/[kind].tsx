import { IDENTIFIER_KINDS } from '@lamppost/core';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { IdentifierDetails } from '@/components/contacts/identifiers/IdentifierDetails';
import { KIND_LABELS } from '@/components/contacts/identifiers/wording';
import { Notice } from '@/components/ui/Notice';
import { Loaded } from '@/components/ui/QueryStates';
import { Screen } from '@/components/ui/Screen';
import { useIdentifier, useIdentifiers } from '@/src/friends/contacts/useIdentifiers';

export default function IdentifierScreen(): ReactNode {
  const params = useLocalSearchParams();
  const kind = IDENTIFIER_KINDS.find((known) => known === params.kind) ?? 'signInEmail';
  const query = useIdentifiers();
  const identifier = useIdentifier(kind);
  return (
    <Screen title={KIND_LABELS[kind]}>
      <Loaded query={query}>
        {() =>
          identifier ? (
            <IdentifierDetails identifier={identifier} />
          ) : (
            <Notice icon={SearchX} title="It’s no longer on your account" />
          )
        }
      </Loaded>
    </Screen>
  );
}
