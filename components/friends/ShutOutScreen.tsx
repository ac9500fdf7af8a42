import type { Runner } from '@lamppost/core';
import Ban from 'lucide-react-native/icons/ban';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { ShutOutList } from '@/src/friends/following/keys';
import { useRelationshipAction } from '@/src/friends/following/useRelationshipAction';
import { useShutOutList } from '@/src/friends/following/useRunnerLists';
import { ActionRow } from './ActionRow';

function MutedRow({ runner }: { runner: Runner }): ReactNode {
  const act = useRelationshipAction(runner);
  return (
    <ActionRow
      runner={runner}
      button={
        <Button label="Unmute" variant="outline" size="small" onPress={() => act('unmute')} />
      }
    />
  );
}

/** A blocked runner has no profile to open. */
function BlockedRow({ runner }: { runner: Runner }): ReactNode {
  const act = useRelationshipAction(runner);
  return (
    <ListRow
      title={runner.displayName}
      leading={<Avatar runner={runner} />}
      trailing={
        <Button label="Unblock" variant="outline" size="small" onPress={() => act('unblock')} />
      }
    />
  );
}

const LISTS = {
  muted: {
    title: 'Muted runners',
    icon: VolumeX,
    Entry: MutedRow,
    meaning: 'A muted runner’s runs stay out of your feed. They aren’t told.',
    howTo: 'To mute a runner, open the menu on their profile.',
  },
  blocked: {
    title: 'Blocked runners',
    icon: Ban,
    Entry: BlockedRow,
    meaning: 'You and a blocked runner can’t see each other anywhere. They aren’t told.',
    howTo: 'To block a runner, open the menu on their profile.',
  },
};

export function ShutOutScreen({ list }: { list: ShutOutList }): ReactNode {
  const { title, icon, Entry, meaning, howTo } = LISTS[list];
  return (
    <Screen fixed title={title}>
      <PagedList
        query={useShutOutList(list)}
        keyOf={({ id }) => id}
        renderItem={(runner) => <Entry runner={runner} />}
        header={
          <Text variant="small" tone="muted">
            {meaning}
          </Text>
        }
        empty={<Notice icon={icon} title={`Nobody is ${list}`} message={howTo} />}
      />
    </Screen>
  );
}
