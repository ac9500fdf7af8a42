import { CHECK_IN_RADIUS_M, type StationDetail } from '@lamppost/core';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState, type ReactNode } from 'react';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Segmented } from '@/components/ui/Segmented';
import { LeaderboardList } from './LeaderboardList';
import { PastWeeks } from './PastWeeks';
import { StationSummary } from './StationSummary';

const TABS = [
  { value: 'current', label: 'This week' },
  { value: 'past', label: 'Past weeks' },
];

export function StationBoards({ station }: { station: StationDetail }): ReactNode {
  const [tab, setTab] = useState('current');
  const header = (
    <Column gap="md">
      <StationSummary station={station} />
      <Segmented label="Leaderboards" choices={TABS} value={tab} onChange={setTab} />
    </Column>
  );

  if (tab === 'past') return <PastWeeks station={station} header={header} />;
  return (
    <LeaderboardList
      stationId={station.id}
      weekKey={station.thisWeek.weekKey}
      header={header}
      empty={
        <Notice
          icon={Lightbulb}
          title="No runs yet this week"
          message={`Start a run within ${CHECK_IN_RADIUS_M} m of this station to light it up.`}
        />
      }
    />
  );
}
