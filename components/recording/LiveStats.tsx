import {
  formatDuration,
  formatKm,
  formatNumber,
  formatPace,
  NO_VALUE,
  type LiveFigures,
} from '@lamppost/core';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Stat } from '@/components/ui/Stat';
import { space } from '@/src/theme';
import { SensorTiles } from './SensorTiles';
import { Tile } from './Tile';

const SHORT_SCREEN_PX = 700;
/** What a long run's figures need between the gutters at their full size. */
const FULL_WIDTH_PX = 350;

export function LiveStats({ figures }: { figures: LiveFigures }): ReactNode {
  const { distanceM, movingTimeS, currentPaceSPerKm, avgPaceSPerKm, elevGainM } = figures;
  const { width, height } = useWindowDimensions();
  const isRoomy = height > SHORT_SCREEN_PX;
  const scale = Math.min(1, (width - 2 * space.gutter) / FULL_WIDTH_PX);
  const large = { size: 'figureLarge', scale } as const;
  return (
    <Column gap={isRoomy ? 'gutter' : 'sm'} style={isRoomy && styles.lowered}>
      <Stat
        label="Distance"
        value={formatKm(distanceM)}
        unit="km"
        size="figureHero"
        scale={scale}
      />
      <View style={styles.tiles}>
        <Tile label="Time" value={formatDuration(movingTimeS)} {...large} />
        <Tile label="Pace" value={formatPace(currentPaceSPerKm)} unit="/km" {...large} />
      </View>
      <Card>
        <View style={styles.tiles}>
          <Tile label="Avg pace" value={formatPace(avgPaceSPerKm)} unit="/km" />
          <Tile
            label="Climb"
            value={elevGainM === null ? NO_VALUE : formatNumber(elevGainM)}
            unit="m"
          />
          <SensorTiles />
        </View>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  lowered: { marginTop: space.gutter },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.lg },
});
