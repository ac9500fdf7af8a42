import { CHECK_IN_RADIUS_M, type Station } from '@lamppost/core';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { LocationLock } from '@/components/location/LocationLock';
import { Button } from '@/components/ui/Button';
import { useLocationAccess } from '@/src/location/useLocationAccess';
import type { Position } from '@/src/location/usePosition';
import { useStartRun } from '@/src/runs/useStartRun';
import { checkInOutlook } from '@/src/stations/checkInOutlook';
import { askFirst } from '@/src/store/dialogStore';

/** Starts a run like any other: where it starts decides its check-in, and this only says so first. */
export function StartRunHere({
  station,
  position,
}: {
  station: Station;
  position: Position | null;
}): ReactNode {
  const { start, label, isStarting, hasOpenRun } = useStartRun();
  const isLocked = useLocationAccess().access !== 'granted';
  // The lock is tall, so it leaves the room to the board until the runner wants to start.
  const [wasPressed, setPressed] = useState(false);

  async function startHere(): Promise<void> {
    setPressed(true);
    if (isLocked) return;
    const outlook = position && checkInOutlook(station, position);
    const agreed =
      outlook?.checksIn === true ||
      (await askFirst({
        title: outlook?.title ?? 'GPS hasn’t found you yet',
        message: `A run counts at this station only if it starts within ${CHECK_IN_RADIUS_M} m of it.`,
        label: 'Start anyway',
        variant: 'primary',
      }));
    if (agreed) start();
  }

  if (hasOpenRun) return <Button label={label} icon={Play} onPress={start} />;
  if (isLocked && wasPressed) return <LocationLock />;
  return <Button label="Start run here" icon={Play} busy={isStarting} onPress={startHere} />;
}
