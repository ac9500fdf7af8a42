import { SECOND_MS, type LiveFigures } from '@lamppost/core';
import { useNow } from '@/src/hooks/useNow';
import { useServices } from '@/src/hooks/useServices';
import type { OpenRun } from '@/src/services/runs/recording';
import { showFailure } from '@/src/store/toastStore';
import { useMutation } from '@tanstack/react-query';

type Control = 'pause' | 'resume' | 'finish';

export function useLiveFigures(run: OpenRun): LiveFigures {
  const { clock } = useServices().devices;
  // The tick only redraws. A batch redraws too, and must not be read at an earlier time than its own.
  useNow(SECOND_MS / 2);
  return run.figuresAt(clock.now());
}

export function useRunControls(): (control: Control) => void {
  const { recorder } = useServices();
  return useMutation({
    mutationFn: (control: Control) => recorder[control](),
    onError: showFailure,
  }).mutate;
}
