import type { Person } from '@lamppost/core';
import type { ReactNode } from 'react';
import { RunnerRow } from '@/components/ui/RunnerRow';
import { reasonsToKnow } from '@/src/friends/following/reasons';
import { useAccount } from '@/src/store/accountStore';
import { ActionRow } from './ActionRow';
import { FollowButton } from './FollowButton';

interface PersonRowProps {
  person: Person;
  detail?: ReactNode;
  onDismiss?: () => unknown;
}

export function PersonRow({
  person,
  detail = reasonsToKnow(person)[0],
  onDismiss,
}: PersonRowProps): ReactNode {
  if (useAccount().id === person.id) return <RunnerRow runner={person} detail="You" />;
  return (
    <ActionRow
      runner={person}
      detail={detail}
      button={<FollowButton person={person} />}
      cross={onDismiss && { label: `Dismiss ${person.displayName}`, onPress: onDismiss }}
    />
  );
}
