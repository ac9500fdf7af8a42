import { countOf, formatKm, type StationDetail } from '@lamppost/core';
import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { PagedList } from '@/components/ui/PagedList';
import { usePastWeeks } from '@/src/stations/useStation';
import { formatWeek } from '@/src/stations/weeks';

export function PastWeeks({
  station,
  header,
}: {
  station: StationDetail;
  header: ReactNode;
}): ReactNode {
  return (
    <PagedList
      query={usePastWeeks(station)}
      keyOf={(week) => week.weekKey}
      renderItem={({ weekKey, totalDistanceM, runnerCount }) => (
        <ListRow
          title={formatWeek(weekKey)}
          detail={`${formatKm(totalDistanceM, 1)} km · ${countOf(runnerCount, 'runner')}`}
          onPress={() => router.navigate(`/stations/${station.id}/weeks/${weekKey}`)}
        />
      )}
      header={header}
      empty={
        <Notice
          icon={CalendarDays}
          title="No past weeks yet"
          message="Every Monday, the finished leaderboard moves here."
        />
      }
    />
  );
}
