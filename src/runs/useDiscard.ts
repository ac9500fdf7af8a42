import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { askFirst } from '@/src/store/dialogStore';
import { showFailure } from '@/src/store/toastStore';

/** Asks before a run that exists only on this phone is thrown away. */
export function useDiscard(discard: () => Promise<void>): UseMutationResult<void, Error, void> {
  return useMutation({
    async mutationFn() {
      const agreed = await askFirst({
        title: 'Discard this run?',
        message: 'It is only on this phone, so it can’t be brought back.',
        label: 'Discard run',
        dismissLabel: 'Keep it',
      });
      if (agreed) await discard();
    },
    onError: showFailure,
  });
}
