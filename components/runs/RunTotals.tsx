import {
  formatDuration,
  formatKm,
  formatNumber,
  formatPace,
  type RunFigures,
} from '@lamppost/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Stat } from '@/components/ui/Stat';
import { space } from '@/src/theme';

type MainFigures = Pick<RunFigures, 'distanceM' | 'movingTimeS' | 'avgPaceSPerKm'>;

const mainStats = (run: MainFigures): { label: string; value: string; unit?: string }[] => [
  { label: 'Distance', value: formatKm(run.distanceM), unit: 'km' },
  { label: 'Time', value: formatDuration(run.movingTimeS) },
  { label: 'Pace', value: formatPace(run.avgPaceSPerKm), unit: '/km' },
];

const SENSOR_STATS = [
  { figure: 'elevGainM', label: 'Climb', unit: 'm' },
  { figure: 'avgHr', label: 'Heart rate', unit: 'bpm' },
  { figure: 'maxHr', label: 'Max heart rate', unit: 'bpm' },
  { figure: 'avgCadenceSpm', label: 'Cadence', unit: 'spm' },
] as const;

/** Distance, time and pace in one line, for a run in a list. */
export function RunHeadline({ run }: { run: MainFigures }): ReactNode {
  return (
    <Row gap="sm">
      {mainStats(run).map((stat) => (
        <Stat key={stat.label} size="figureSmall" {...stat} />
      ))}
    </Row>
  );
}

/** What was not measured is left out. */
export function RunTotals({ run }: { run: RunFigures }): ReactNode {
  const measured = SENSOR_STATS.flatMap(({ figure, ...stat }) => {
    const value = run[figure];
    return value === null ? [] : { ...stat, value: formatNumber(value) };
  });
  return (
    <Card>
      <View style={styles.grid}>
        {[...mainStats(run), ...measured].map((stat) => (
          <View key={stat.label} style={styles.cell}>
            <Stat {...stat} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  cell: { width: '50%' },
});
