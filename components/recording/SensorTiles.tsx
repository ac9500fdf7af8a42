import { NO_VALUE } from '@lamppost/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useCadence, useMotionAccess } from '@/src/sensors/useCadence';
import { usePairedSensor, usePulse } from '@/src/sensors/useHeartRate';
import { typeScale } from '@/src/theme';
import { Tile, TileFrame } from './Tile';

function CadenceTile(): ReactNode {
  return <Tile label="Cadence" value={String(useCadence() ?? NO_VALUE)} unit="spm" />;
}

function HeartRateTile(): ReactNode {
  const { status, bpm } = usePulse();
  if (status !== 'lost')
    return <Tile label="Heart rate" value={String(bpm ?? NO_VALUE)} unit="bpm" />;
  return (
    <TileFrame accessible role="alert" aria-live="polite">
      <Text variant="label">Heart rate</Text>
      <Text variant="subheading" tone="danger" style={styles.inPlaceOfFigure}>
        Sensor lost
      </Text>
    </TileFrame>
  );
}

export function SensorTiles(): ReactNode {
  const countsSteps = useMotionAccess() === 'granted';
  const isPaired = usePairedSensor() !== null;
  return (
    <>
      {countsSteps && <CadenceTile />}
      {isPaired && <HeartRateTile />}
    </>
  );
}

const styles = StyleSheet.create({ inPlaceOfFigure: { lineHeight: typeScale.figure.lineHeight } });
