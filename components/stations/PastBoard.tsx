import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useLeaderboard } from '@/src/stations/useStation';
import { formatWeek } from '@/src/stations/weeks';
import { LeaderboardList } from './LeaderboardList';

export function PastBoard({
  stationId,
  weekKey,
}: {
  stationId: string;
  weekKey: string;
}): ReactNode {
  // A link can hold anything, so the heading waits for the week that the server answers with.
  const week = useLeaderboard(stationId, weekKey).data?.pages[0]?.weekKey;
  return (
    <LeaderboardList
      stationId={stationId}
      weekKey={weekKey}
      header={
        week && (
          <Text variant="label" role="heading">
            {formatWeek(week)}
          </Text>
        )
      }
      empty={<Notice icon={CalendarDays} title="No runs that week" />}
    />
  );
}
