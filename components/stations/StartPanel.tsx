import Footprints from 'lucide-react-native/icons/footprints';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { LocationLock } from '@/components/location/LocationLock';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Spinner } from '@/components/ui/QueryStates';
import { useLocationAccess } from '@/src/location/useLocationAccess';
import { useStartRun } from '@/src/runs/useStartRun';
import { CheckInBanner, type CheckInBannerProps } from './CheckInBanner';

export function StartPanel(banner: CheckInBannerProps): ReactNode {
  const { access } = useLocationAccess();
  const { start, label, isStarting, hasOpenRun } = useStartRun();
  if (access === undefined) return <Spinner />;
  if (access !== 'granted' && !hasOpenRun) return <LocationLock />;

  return (
    <Column gap="xs">
      {hasOpenRun ? (
        <ListRow icon={Footprints} title="You have a run open" />
      ) : (
        <CheckInBanner {...banner} />
      )}
      <Button label={label} icon={Play} busy={isStarting} onPress={start} />
    </Column>
  );
}
