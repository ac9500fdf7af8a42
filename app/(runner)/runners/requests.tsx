import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import type { ReactNode } from 'react';
import { RequestRow } from '@/components/friends/RequestRow';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { useFollowRequests } from '@/src/friends/following/useRunnerLists';

export default function RequestsScreen(): ReactNode {
  return (
    <Screen fixed title="Follow requests">
      <PagedList
        query={useFollowRequests()}
        keyOf={({ id }) => id}
        renderItem={(person) => <RequestRow person={person} />}
        empty={
          <Notice
            icon={UserRoundCheck}
            title="Nobody is waiting"
            message="Runners who ask to follow you will show here."
          />
        }
      />
    </Screen>
  );
}
