import { inSentence, type Person } from '@lamppost/core';
import { router } from 'expo-router';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { shownData } from '@/components/ui/QueryStates';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { FollowList } from '@/src/friends/following/keys';
import { useProfile } from '@/src/friends/following/useProfile';
import { useRelationshipAction } from '@/src/friends/following/useRelationshipAction';
import { useFollowList } from '@/src/friends/following/useRunnerLists';
import { useShareProfile } from '@/src/friends/following/useShareProfile';
import { useAccount } from '@/src/store/accountStore';
import { ActionRow } from './ActionRow';
import { FollowButton } from './FollowButton';
import { PersonRow } from './PersonRow';

function OwnFollowerRow({ person }: { person: Person }): ReactNode {
  const act = useRelationshipAction(person);
  return (
    <ActionRow
      runner={person}
      button={<FollowButton person={person} />}
      cross={{ label: `Remove ${person.displayName}`, onPress: () => act('removeFollower') }}
    />
  );
}

function EmptyList({ list, isOwn }: { list: FollowList; isOwn: boolean }): ReactNode {
  const share = useShareProfile();
  if (!isOwn) return <Notice icon={UsersRound} title="Nobody to show" />;
  return list === 'followers' ? (
    <Notice
      icon={UsersRound}
      title="No followers yet"
      message="Send your link to the people you run with."
    >
      <Button label="Share my profile link" onPress={share} />
    </Notice>
  ) : (
    <Notice
      icon={UsersRound}
      title="You follow nobody yet"
      message="Follow runners, and their runs fill your feed."
    >
      <Button label="Find friends" onPress={() => router.dismissTo('/friends')} />
    </Notice>
  );
}

export function FollowListScreen({
  list,
  ownerId,
}: {
  list: FollowList;
  ownerId: string;
}): ReactNode {
  const isOwn = useAccount().id === ownerId;
  const ownerName = shownData(useProfile(ownerId))?.displayName;
  const people = useFollowList(list, ownerId);
  const Entry = isOwn && list === 'followers' ? OwnFollowerRow : PersonRow;
  return (
    <Screen fixed title={list === 'followers' ? 'Followers' : 'Following'}>
      <PagedList
        query={people}
        keyOf={({ id }) => id}
        renderItem={(person) => <Entry person={person} />}
        empty={<EmptyList list={list} isOwn={isOwn} />}
        header={
          !isOwn &&
          ownerName !== undefined && (
            <Text variant="small" tone="muted">
              {list === 'followers'
                ? `Runners who follow ${ownerName}`
                : `Runners whom ${inSentence(ownerName)} follows`}
              , except any who keep out of lists.
            </Text>
          )
        }
      />
    </Screen>
  );
}
