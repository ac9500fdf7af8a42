import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '@/src/hooks/useServices';
import { askFirst } from '@/src/store/dialogStore';

/** The server hears of it from `departures`: at once, or when the phone is next online. */
export function useSignOut(
  message = 'Any runs that haven’t uploaded yet wait on this phone until you sign in again.',
): UseMutationResult<void, Error, void> {
  const { session } = useServices();
  return useMutation({
    async mutationFn() {
      const agreed = await askFirst({
        title: 'Sign out?',
        message,
        label: 'Sign out',
        variant: 'primary',
      });
      if (agreed) await session.end();
    },
  });
}
