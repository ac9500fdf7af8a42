import { IDENTIFIER_KINDS, type Identifier, type IdentifierKind } from '@lamppost/core';
import { router } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import Plus from 'lucide-react-native/icons/plus';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useOffersNumbers } from '@/src/friends/contacts/useIdentifiers';
import { MeansNobodyBanner } from './AudienceChoice';
import { AUDIENCE_LABELS, KIND_LABELS, shownValue } from './wording';

function HeldRow({ identifier }: { identifier: Identifier }): ReactNode {
  const { kind, audience } = identifier;
  return (
    <ListRow
      icon={kind === 'phone' ? Smartphone : AtSign}
      title={shownValue(identifier)}
      detail={audience ? AUDIENCE_LABELS[audience] : 'Nobody, until you choose'}
      onPress={() => router.push(`/settings/discovery/${kind}`)}
    />
  );
}

function AddRow({ kind }: { kind: IdentifierKind }): ReactNode {
  return (
    <ListRow
      icon={Plus}
      title={kind === 'phone' ? 'Add your number' : 'Add an address'}
      onPress={() => router.push(`/settings/discovery/verify?kind=${kind}`)}
    />
  );
}

export function IdentifierList({ identifiers }: { identifiers: Identifier[] }): ReactNode {
  const canAdd = { signInEmail: false, phone: useOffersNumbers(), email: true };
  return (
    <>
      {identifiers.some(({ audience }) => audience === 'contacts') && <MeansNobodyBanner />}
      {IDENTIFIER_KINDS.map((kind) => {
        const held = identifiers.find((identifier) => identifier.kind === kind);
        if (!held && !canAdd[kind]) return null;
        return (
          <Section key={kind} label={KIND_LABELS[kind]}>
            <Card variant="rows">
              {held ? <HeldRow identifier={held} /> : <AddRow kind={kind} />}
            </Card>
          </Section>
        );
      })}
    </>
  );
}
