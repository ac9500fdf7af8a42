import type { Person } from '@lamppost/core';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { usePendingChanges } from '@/src/friends/following/usePendingChanges';
import { useRelationshipAction } from '@/src/friends/following/useRelationshipAction';

function wordsFor({
  outgoing,
  incoming,
  displayName,
}: Person): Pick<ButtonProps, 'label' | 'accessibilityHint'> {
  if (outgoing === 'following')
    return { label: 'Following', accessibilityHint: `Unfollows ${displayName}` };
  if (outgoing === 'requested')
    return { label: 'Requested', accessibilityHint: `Cancels your request to ${displayName}` };
  return {
    label: incoming === 'following' ? 'Follow back' : 'Follow',
    accessibilityHint: `Follows ${displayName}`,
  };
}

export function FollowButton({
  person,
  size = 'small',
}: { person: Person } & Pick<ButtonProps, 'size'>): ReactNode {
  const shown = usePendingChanges(person);
  const act = useRelationshipAction(shown);
  const isOpen = shown.outgoing === 'none';
  return (
    <Button
      {...wordsFor(shown)}
      size={size}
      variant={isOpen ? 'primary' : 'outline'}
      onPress={() => act(isOpen ? 'follow' : 'unfollow')}
    />
  );
}
