import { CHECK_IN_RADIUS_M } from '@lamppost/core';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { LocationLock } from '@/components/location/LocationLock';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ExplainedPoint } from '@/components/ui/ExplainedPoint';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useLocationAccess } from '@/src/location/useLocationAccess';
import type { StepProps } from './step';

export function LocationStep({ onBack, onDone }: StepProps): ReactNode {
  const { access = 'undetermined', request } = useLocationAccess();
  const isLocked = access !== 'undetermined' && access !== 'granted';

  async function askAndGoOn(): Promise<void> {
    if ((await request()) === 'granted') onDone();
  }

  return (
    <Screen
      onBack={onBack}
      footer={
        isLocked ? (
          <Button label="Go on without location" variant="ghost" onPress={onDone} />
        ) : (
          <Button label="Continue" onPress={askAndGoOn} />
        )
      }
    >
      <Text variant="title">Runs need your location</Text>
      {isLocked && (
        <Card>
          <LocationLock />
        </Card>
      )}
      <Column gap="lg">
        <ExplainedPoint
          icon={Route}
          title="To measure your run"
          detail="Recording goes on with the screen locked, and stops when you finish."
        />
        <ExplainedPoint
          icon={MapPin}
          title="To check you in"
          detail={`Start within ${CHECK_IN_RADIUS_M} m of a station, and the run counts on its leaderboard.`}
        />
        <ExplainedPoint
          icon={EyeOff}
          title="Nobody sees you live"
          detail="Others see only the runs you share, without their start and end."
        />
      </Column>
    </Screen>
  );
}
