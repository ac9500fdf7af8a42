import { deletionApi } from '@lamppost/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useServices } from '@/src/hooks/useServices';
import { useAccount } from '@/src/store/accountStore';
import { showFailure } from '@/src/store/toastStore';

const WELCOME_DUE = 'welcomeBackDue';

export function useKeepAccount(): UseMutationResult<void, Error, void> {
  const { api, session, storage, queryClient } = useServices();
  const { id } = useAccount();
  return useMutation({
    async mutationFn() {
      // Stored first, so that the welcome also follows a request whose answer is lost.
      await storage.write(id, WELCOME_DUE, true).catch(() => undefined);
      const account = await api.call(deletionApi.keep);
      // Onboarding offers the contacts itself, and there was never a sensor.
      if (account.standing === 'onboarding') await storage.remove(id, WELCOME_DUE);
      await session.update(account);
    },
    onError(error) {
      showFailure(error);
      void queryClient.invalidateQueries({ queryKey: ['deletion'] });
    },
  });
}

/** Once a kept account's app is in front, sends the runs that waited, and welcomes the runner. */
export function useWelcomeBack(): void {
  const { storage, uploads } = useServices();
  const { id } = useAccount();
  useFocusEffect(
    useCallback(() => {
      let isInFront = true;
      void storage.read(id, WELCOME_DUE).then(async (isDue) => {
        if (!isDue || !isInFront) return;
        router.push('/welcome-back');
        await Promise.allSettled([storage.remove(id, WELCOME_DUE), uploads.flush()]);
      });
      return () => {
        isInFront = false;
      };
    }, [storage, uploads, id]),
  );
}
