import { formatKm, formatWait, inSentence, SECOND_MS, type StationDetail } from '@lamppost/core';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Stat } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/src/hooks/useNow';

const formatTotal = (meters: number): string => formatKm(meters, meters < 1_000_000 ? 1 : 0);

export function StationSummary({ station }: { station: StationDetail }): ReactNode {
  const now = useNow(SECOND_MS);
  const { neighborhood, founder, resetsAt } = station;
  const facts = [
    neighborhood,
    founder &&
      `founded by ${founder === 'former' ? 'former runner' : inSentence(founder.displayName)}`,
    `resets in ${formatWait(resetsAt - now)}`,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card>
      <Text variant="small" tone="muted">
        {facts.charAt(0).toUpperCase() + facts.slice(1)}
      </Text>
      <Row>
        <Stat label="This week" value={formatTotal(station.thisWeek.totalDistanceM)} unit="km" />
        <Stat label="All time" value={formatTotal(station.totalDistanceM)} unit="km" />
      </Row>
      {station.renameUntil !== null && (
        <Button
          label="Rename station"
          icon={Pencil}
          variant="outline"
          size="small"
          onPress={() => router.navigate(`/stations/${station.id}/rename`)}
        />
      )}
    </Card>
  );
}
