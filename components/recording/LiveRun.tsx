import { useKeepAwake } from 'expo-keep-awake';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { memo, type ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useLiveFigures, useRunControls } from '@/src/runs/useLiveRun';
import type { OpenRun } from '@/src/services/runs/recording';
import { HoldToFinish } from './HoldToFinish';
import { LiveHeader } from './LiveHeader';
import { LiveNotice } from './LiveNotice';
import { LiveStats } from './LiveStats';

// The figures redraw several times a second, which a gesture under way need not know.
const Controls = memo(function Controls({ isPaused }: { isPaused: boolean }): ReactNode {
  const control = useRunControls();
  return (
    <>
      <Button
        label={isPaused ? 'Resume' : 'Pause'}
        icon={isPaused ? Play : Pause}
        onPress={() => control(isPaused ? 'resume' : 'pause')}
      />
      <HoldToFinish onFinish={() => control('finish')} />
    </>
  );
});

export function LiveRun({ run }: { run: OpenRun }): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const figures = useLiveFigures(run);
  return (
    <Screen
      onBack={null}
      footer={
        <>
          <LiveNotice run={run} figures={figures} />
          <Controls isPaused={run.phase !== 'recording'} />
        </>
      }
    >
      <LiveHeader run={run} figures={figures} />
      <LiveStats figures={figures} />
    </Screen>
  );
}
