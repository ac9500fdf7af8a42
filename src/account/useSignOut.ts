import { accountsApi, SECOND_MS } from '@lamppost/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '@/src/hooks/useServices';
import { askFirst } from '@/src/store/dialogStore';

export function useSignOut(): UseMutationResult<void, Error, void> {
  const { api, session } = useServices();
  return useMutation({
    async mutationFn() {
      const agreed = await askFirst({
        title: 'Sign out?',
        message: 'Any runs that haven’t uploaded yet wait on this phone until you sign in again.',
        label: 'Sign out',
        variant: 'primary',
      });
      if (!agreed) return;
      // Offline, the token is only forgotten, and the server lets it expire.
      await api.call(accountsApi.signOut, { timeoutMs: 4 * SECOND_MS }).catch(() => undefined);
      await session.end();
    },
  });
}
