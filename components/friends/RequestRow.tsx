import type { Person } from '@lamppost/core';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { RunnerRow } from '@/components/ui/RunnerRow';
import { reasonsToKnow } from '@/src/friends/following/reasons';
import { useRelationshipAction } from '@/src/friends/following/useRelationshipAction';
import { ActionRow } from './ActionRow';
import { PersonRow } from './PersonRow';

/** An answered request keeps its place, so that a double tap cannot answer the next one. */
export function RequestRow({
  person,
  detail = reasonsToKnow(person)[0],
}: {
  person: Person;
  detail?: ReactNode;
}): ReactNode {
  const act = useRelationshipAction(person);
  if (person.incoming === 'following') return <PersonRow person={person} detail="Approved" />;
  if (person.incoming === 'none') return <RunnerRow runner={person} detail="Declined" />;
  return (
    <ActionRow
      runner={person}
      detail={detail}
      button={<Button label="Approve" size="small" onPress={() => act('approve')} />}
      cross={{ label: `Decline ${person.displayName}`, onPress: () => act('decline') }}
    />
  );
}
