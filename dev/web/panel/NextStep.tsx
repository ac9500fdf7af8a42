import { UNCOUNTED_SENTENCES, type RunDetail } from '@lamppost/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/src/hooks/useServices';
import { useSessionState } from '@/src/store/accountStore';
import { useOpenRun } from '@/src/store/liveRunStore';
import { playback } from '../standIns/locationPlayback';
import { gps } from '../standIns/locationState';
import { isMoving } from '../standIns/locationUpdates';

function afterRun({ own, station }: RunDetail): string {
  if (own?.uncounted)
    return `${UNCOUNTED_SENTENCES[own.uncounted]} Press *Start run* on the Map to try again.`;
  return `That counted. On the Map, open *${station?.name ?? 'the station'}* to find yourself on its leaderboard, or press *Start run* again.`;
}

/** A sentence with what to press between asterisks. */
function useNextStep(): string {
  const { uploads, devices } = useServices();
  const { account } = useSessionState();
  const run = useOpenRun((open) => open);
  const { access } = useStore(gps);
  const { progress } = useStore(playback);
  const isUnderWay = useStore(isMoving);
  const [saved, setSaved] = useState<RunDetail>();
  useEffect(() => uploads.onConfirmed(setSaved), [uploads]);

  if (isUnderWay) return `On the way: *${Math.round(progress * 100)}%*`;
  if (run?.phase === 'finished')
    return 'In the app, choose who can see the run and press *Save run*.';
  if (run && run.phase !== 'recording')
    return 'The run is paused. Press *Resume* in the app, or *Walk 100 m* here to see that it doesn’t count.';
  if (run && run.figuresAt(devices.clock.now()).distanceM >= 500)
    return 'In the app, keep *Hold to finish* pressed for a second.';
  if (run) return 'Now press *Play* here, and the runner sets off.';
  if (!account) return 'First sign in: press *Nora Frick* under Test logins.';
  if (account.standing !== 'active') return 'First follow the steps in the app.';
  if (access === 'undetermined') return 'On the app’s Map, press *Allow location*.';
  if (access !== 'granted') return 'Running is locked. Set *Location access* to Allowed.';
  return saved?.runner.id === account.id ? afterRun(saved) : 'On the app’s Map, press *Start run*.';
}

export function NextStep(): ReactNode {
  const parts = useNextStep().split('*');
  return (
    <p role="status">
      {parts.map((part, index) => (index % 2 ? <b key={index}>{part}</b> : part))}
    </p>
  );
}
