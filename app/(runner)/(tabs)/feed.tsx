import type { ReactNode } from 'react';
import { EmptyFeed } from '@/components/feed/EmptyFeed';
import { RunList } from '@/components/feed/RunList';
import { InboxButton } from '@/components/inbox/InboxButton';
import { PendingRuns } from '@/components/recording/PendingRuns';
import { Screen } from '@/components/ui/Screen';
import { useFeed } from '@/src/feed/useFeed';
import { usePendingRuns } from '@/src/runs/usePendingRuns';

export default function FeedScreen(): ReactNode {
  const feed = useFeed();
  const hasPending = usePendingRuns().length > 0;
  return (
    <Screen isTab fixed title="Feed" actions={<InboxButton />}>
      <RunList
        query={feed}
        header={hasPending && <PendingRuns />}
        empty={!hasPending && <EmptyFeed />}
      />
    </Screen>
  );
}
