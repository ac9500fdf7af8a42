import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { useHomePath } from '@/src/account/useHomePath';
import type { OpenRun } from '@/src/services/runs/recording';
import { useIsRecorderRestored, useOpenRun } from '@/src/store/liveRunStore';

type RunScreen = '/live-run' | '/run-summary';
type Exit = 'map' | 'feed' | 'card';

export const screenOf = ({ phase }: OpenRun): RunScreen =>
  phase === 'finished' ? '/run-summary' : '/live-run';

/** The open run, while it belongs on this screen. Otherwise the runner is taken where it leads. */
export function useRunScreen(screen: RunScreen, exit: Exit = 'map'): OpenRun | null {
  const isRestored = useIsRecorderRestored();
  const run = useOpenRun((open) => open);
  const rightScreen = run && screenOf(run);
  const home = useHomePath();
  const lastRunId = useRef('');
  useEffect(() => {
    if (run) lastRunId.current = run.id;
  }, [run]);

  useFocusEffect(
    useCallback(() => {
      if (!isRestored || rightScreen === screen) return undefined;
      if (rightScreen) router.replace(rightScreen);
      else router.dismissTo(home === '/' && exit !== 'map' ? '/feed' : home);

      // Once this screen has gone: opened any sooner, the card would keep the tab from changing.
      const openCard = (): void => router.push(`/runs/${lastRunId.current}/card`);
      return exit === 'card' && home === '/' ? openCard : undefined;
    }, [isRestored, rightScreen, screen, home, exit]),
  );
  return rightScreen === screen ? run : null;
}

/** Offers the open run back at launch, and whenever the map, with its way to the run, is closed. */
export function useRunOffer(): void {
  const isRestored = useIsRecorderRestored();
  const screen = useOpenRun(screenOf);
  const hasMap = useHomePath() === '/';
  const hadMap = useRef<boolean>(undefined);

  useEffect(() => {
    if (!isRestored) return;
    const isLaunch = hadMap.current === undefined;
    if (screen && (isLaunch || (hadMap.current && !hasMap))) router.navigate(screen);
    hadMap.current = hasMap;
  }, [isRestored, screen, hasMap]);
}
