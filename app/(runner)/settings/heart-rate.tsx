import type { ReactNode } from 'react';
import { PairedSensor } from '@/components/sensors/PairedSensor';
import { SensorSearch } from '@/components/sensors/SensorSearch';
import { usePairedSensor } from '@/src/sensors/useHeartRate';

export default function HeartRateScreen(): ReactNode {
  const sensor = usePairedSensor();
  return sensor ? <PairedSensor sensor={sensor} /> : <SensorSearch />;
}
