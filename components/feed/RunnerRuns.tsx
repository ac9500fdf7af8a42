import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactNode } from 'react';
import { PendingRuns } from '@/components/recording/PendingRuns';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { shownData } from '@/components/ui/QueryStates';
import { Text } from '@/components/ui/Text';
import { useRunnerRuns } from '@/src/feed/useRunnerRuns';
import { usePendingRuns } from '@/src/runs/usePendingRuns';
import { useAccount } from '@/src/store/accountStore';
import { RunList } from './RunList';
import { WeeklyTotals } from './WeeklyTotals';

function NoRuns({ isOwn }: { isOwn: boolean }): ReactNode {
  return isOwn ? (
    <Notice
      icon={Footprints}
      title="No runs yet"
      message="Your runs and weekly totals will show here."
    >
      <Button label="Open the map" variant="outline" onPress={() => router.navigate('/')} />
    </Notice>
  ) : (
    <Notice
      icon={Footprints}
      title="No runs to show"
      message="Runs that they share with you will show here."
    />
  );
}

/** The body of a profile: its header, the weekly totals, and the runs that the viewer may see. */
export function RunnerRuns({
  runnerId,
  header,
}: {
  runnerId: string;
  header: ReactNode;
}): ReactNode {
  const { runs, weeks } = useRunnerRuns(runnerId);
  const isOwn = useAccount().id === runnerId;
  const hasPending = usePendingRuns().length > 0 && isOwn;
  const hasRuns = shownData(runs)?.pages.some((page) => page.items.length > 0);
  return (
    <RunList
      query={runs}
      empty={!hasPending && <NoRuns isOwn={isOwn} />}
      header={
        <>
          {header}
          {hasRuns && weeks.data && <WeeklyTotals weeks={weeks.data} />}
          {hasRuns && (
            <Text variant="label" role="heading">
              Runs
            </Text>
          )}
          {hasPending && <PendingRuns />}
        </>
      }
    />
  );
}
