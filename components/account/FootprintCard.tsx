import { countOf, formatNumber, type Footprint } from '@lamppost/core';
import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Stat } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { ExportControl } from './ExportControl';

const ifAny = (count: number, thing: string): string[] =>
  count > 0 ? [countOf(count, thing).replace(' ', '\u00A0')] : [];

function staying(count: number, thing: string, deed: string, how: string): string[] {
  if (count === 0) return [];
  return [
    count === 1
      ? `The ${thing} you ${deed} stays, ${how}.`
      : `The ${countOf(count, thing)} you ${deed} stay, ${how}.`,
  ];
}

function describe({ goes, stays }: Footprint): string {
  const alsoErased = [
    'your profile',
    'routes',
    ...ifAny(goes.cards, 'run card'),
    ...ifAny(goes.followers, 'follower'),
    ...ifAny(goes.leaderboardEntries, 'leaderboard place'),
  ];
  const received = [
    ...ifAny(goes.commentsReceived, 'comment'),
    ...ifAny(goes.cheersReceived, 'cheer'),
  ];
  return [
    `With ${alsoErased.join(', ')} and contact data.`,
    ...(received.length > 0 ? [`Also the ${received.join(' and ')} you were given.`] : []),
    ...staying(stays.stations, 'station', 'founded', 'by “former runner”'),
    ...staying(stays.reports, 'report', 'made', 'without your name or words'),
  ].join(' ');
}

export function FootprintCard({ footprint }: { footprint: Footprint }): ReactNode {
  const { runs, commentsWritten, cheersGiven } = footprint.goes;
  return (
    <Card>
      <Text variant="label" role="heading">
        What is erased
      </Text>
      <Row>
        <Stat label="Runs" value={formatNumber(runs)} />
        <Stat label="Comments" value={formatNumber(commentsWritten)} />
        <Stat label="Cheers" value={formatNumber(cheersGiven)} />
      </Row>
      <Text variant="small" tone="muted">
        {describe(footprint)}
      </Text>
      <ExportControl label="Download my data first" />
    </Card>
  );
}
