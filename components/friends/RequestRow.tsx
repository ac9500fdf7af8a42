import type { Person } from '@lamppost/core';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { reasonsToKnow } from '@/src/friends/following/reasons';
import { useRelationshipAction } from '@/src/friends/following/useRelationshipAction';
import { ActionRow } from './ActionRow';

export function RequestRow({
  person,
  detail = reasonsToKnow(person)[0],
}: {
  person: Person;
  detail?: ReactNode;
}): ReactNode {
  const act = useRelationshipAction(person);
  return (
    <ActionRow
      runner={person}
      detail={detail}
      button={<Button label="Approve" size="small" onPress={() => act('approve')} />}
      cross={{ label: `Decline ${person.displayName}`, onPress: () => act('decline') }}
    />
  );
}
