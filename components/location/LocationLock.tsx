import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import type { LocationAccess } from '@/src/devices/location';
import { useServices } from '@/src/hooks/useServices';
import { useLocationAccess } from '@/src/location/useLocationAccess';

const NOT_ALLOWED = 'Lamppost needs your location to measure a run and check you in.';

const REASONS: Record<Exclude<LocationAccess, 'granted'>, string> = {
  undetermined: NOT_ALLOWED,
  denied: NOT_ALLOWED,
  blocked: 'Allow Lamppost to use your location in your phone’s settings.',
  approximate: 'Turn on precise location for Lamppost. An approximate one can’t measure a run.',
  off: 'Location is turned off on this phone. Turn it on to record a run.',
};

/** Says why running is locked, with the way to unlock it. Shows nothing once it is unlocked. */
export function LocationLock(): ReactNode {
  const { openSystemSettings } = useServices().devices;
  const { access, request } = useLocationAccess();
  if (access === undefined || access === 'granted') return null;
  const canAsk = access === 'undetermined' || access === 'denied';

  return (
    <Column gap="sm">
      <ListRow icon={Lock} title="Running is locked" detail={REASONS[access]} />
      {canAsk && <Button label="Allow location" onPress={request} />}
      {access !== 'undetermined' && (
        <Button
          label="Open settings"
          variant={canAsk ? 'outline' : 'primary'}
          onPress={openSystemSettings}
        />
      )}
    </Column>
  );
}
