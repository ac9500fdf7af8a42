import type { AddedKind, Identifier } from '@lamppost/core';
import { format } from 'date-fns/format';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { goBack } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAudienceChange, useIdentifierRemoval } from '@/src/friends/contacts/useIdentifiers';
import { AudienceChoice } from './AudienceChoice';
import { NumberExpiry } from './NumberExpiry';
import { shownValue } from './wording';

function ChangeOrRemove({ kind }: { kind: AddedKind }): ReactNode {
  const removal = useIdentifierRemoval(kind, goBack);
  const noun = kind === 'phone' ? 'number' : 'address';
  return (
    <Card variant="rows">
      <ListRow
        icon={Pencil}
        title={`Change ${noun}`}
        onPress={() => router.push(`/settings/discovery/verify?kind=${kind}`)}
      />
      <ListRow icon={Trash} title={`Remove ${noun}`} tone="danger" onPress={removal.mutate} />
    </Card>
  );
}

export function IdentifierDetails({ identifier }: { identifier: Identifier }): ReactNode {
  const { kind, expiresAt } = identifier;
  const change = useAudienceChange();
  return (
    <>
      <Card>
        <Column gap="xs">
          <Text variant="subheading">{shownValue(identifier)}</Text>
          <Text variant="small" tone="muted">
            {expiresAt
              ? `Verified until ${format(expiresAt, 'MMMM d, y')}. Numbers change hands, so we ask again each year.`
              : 'Verified'}
          </Text>
        </Column>
      </Card>
      {kind === 'phone' && <NumberExpiry />}
      <AudienceChoice
        value={change.isPending ? change.variables.audience : identifier.audience}
        onChange={(audience) => change.mutate({ kind, audience })}
      />
      {kind !== 'signInEmail' && <ChangeOrRemove kind={kind} />}
    </>
  );
}
