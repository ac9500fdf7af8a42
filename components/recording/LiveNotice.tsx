import type { LiveFigures } from '@lamppost/core';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Lock from 'lucide-react-native/icons/lock';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Satellite from 'lucide-react-native/icons/satellite';
import type { ReactNode } from 'react';
import { Banner, type BannerProps } from '@/components/ui/Banner';
import { useServices } from '@/src/hooks/useServices';
import { useLocationAccess } from '@/src/location/useLocationAccess';
import type { OpenRun } from '@/src/services/runs/recording';

const NOTICES = {
  atRisk: {
    icon: CircleAlert,
    tone: 'danger',
    text: 'This phone can’t store your run. Keep Lamppost open and free some space.',
  },
  locked: { icon: Lock, tone: 'danger', text: 'Turn on precise location to measure your run.' },
  interrupted: {
    icon: RotateCcw,
    text: 'Lamppost was closed, but your run is safe. Resume it or finish it.',
  },
  manual: { icon: CirclePause, text: 'Paused. Nothing counts until you resume.' },
  auto: { icon: CirclePause, text: 'Auto-paused. The clock starts when you do.' },
  lost: { icon: Satellite, text: 'No GPS signal. The clock keeps running.' },
  weak: { icon: Satellite, text: 'The signal is too weak to measure distance.' },
  searching: null,
  good: null,
} satisfies Record<string, BannerProps | null>;

/** The one thing that most needs saying about the run, if there is any. */
export function LiveNotice({ run, figures }: { run: OpenRun; figures: LiveFigures }): ReactNode {
  const { openSystemSettings } = useServices().devices;
  const { access = 'granted', request } = useLocationAccess();
  // "Allow once" ends with the app, and the system then asks anew.
  if (access === 'undetermined' || access === 'denied')
    return <Banner {...NOTICES.locked} action={{ label: 'Allow', onPress: request }} />;
  if (access !== 'granted')
    return (
      <Banner {...NOTICES.locked} action={{ label: 'Settings', onPress: openSystemSettings }} />
    );
  if (run.isAtRisk) return <Banner {...NOTICES.atRisk} />;
  const notice = NOTICES[run.phase === 'interrupted' ? run.phase : (figures.paused ?? figures.gps)];
  return notice && <Banner {...notice} />;
}
