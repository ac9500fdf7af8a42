import { router } from 'expo-router';

export interface StartRun {
  /** Starts a run, or returns to the open one. */
  start: () => void;
  label: string;
  isStarting: boolean;
  hasOpenRun: boolean;
}

export function useStartRun(): StartRun {
  return {
    start: () => router.navigate('/live-run'),
    label: 'Start run',
    isStarting: false,
    hasOpenRun: false,
  };
}
