import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useServices } from '@/src/hooks/useServices';
import { useOpenRun } from '@/src/store/liveRunStore';
import { showFailure } from '@/src/store/toastStore';
import { screenOf } from './useRunScreen';

const WAYS_BACK = { '/live-run': 'Back to your run', '/run-summary': 'Save your last run' };

export interface StartRun {
  /** Starts a run, or returns to the open one. */
  start: () => void;
  label: string;
  isStarting: boolean;
  hasOpenRun: boolean;
}

export function useStartRun(): StartRun {
  const { recorder } = useServices();
  const screen = useOpenRun(screenOf);
  const { mutate, isPending } = useMutation({
    mutationFn: recorder.start,
    onSuccess: () => router.navigate(screen ?? '/live-run'),
    onError: showFailure,
  });
  const hasOpenRun = screen !== null && !isPending;
  return {
    start: () => mutate(),
    label: hasOpenRun ? WAYS_BACK[screen] : 'Start run',
    isStarting: isPending,
    hasOpenRun,
  };
}
