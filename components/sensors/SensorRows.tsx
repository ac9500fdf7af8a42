import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/src/hooks/useServices';
import { useMotionAccess } from '@/src/sensors/useCadence';
import { usePairedSensor } from '@/src/sensors/useHeartRate';
import { showFailure } from '@/src/store/toastStore';
import { SCREEN_TITLE } from './wording';

/** For the running settings. Cadence needs a row only as the way back from a refusal. */
export function SensorRows(): ReactNode {
  const { sensors, devices } = useServices();
  const sensor = usePairedSensor();
  const access = useMotionAccess();
  const allowMotion = access === 'denied' ? sensors.motion.request : devices.openSystemSettings;
  return (
    <>
      <ListRow
        icon={HeartPulse}
        title={SCREEN_TITLE}
        detail={sensor?.name ?? 'Pair a chest strap or armband'}
        onPress={() => router.push('/settings/heart-rate')}
      />
      {(access === 'denied' || access === 'blocked') && (
        <ListRow
          icon={Footprints}
          title="Cadence is off"
          detail="Allow motion access to count steps"
          onPress={() => allowMotion().catch(showFailure)}
        />
      )}
    </>
  );
}
