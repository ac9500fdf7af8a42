import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useHomePath } from '@/src/account/useHomePath';
import { useServices } from '@/src/hooks/useServices';

// It is stored, since the system may end the app while the runner is away reading the sign-in mail.
const LINKED_RUNNER_KEY = 'linkedRunner';

/** Keeps the runner of a profile link for later, and moves on to sign-in, onboarding or the tabs. */
export function useProfileLinkArrival(runnerId: string | undefined): void {
  const { keyValue } = useServices().devices;
  const home = useHomePath();
  useEffect(() => {
    void keyValue.setItem(LINKED_RUNNER_KEY, runnerId ?? '').finally(() => router.dismissTo(home));
  }, [keyValue, runnerId, home]);
}

/** Opens the kept profile once the signed-in app is in front. */
export function usePendingProfileLink(): void {
  const { keyValue } = useServices().devices;
  useFocusEffect(
    useCallback(() => {
      let isInFront = true;
      void keyValue.getItem(LINKED_RUNNER_KEY).then(async (runnerId) => {
        if (!runnerId || !isInFront) return;
        router.push(`/runners/${encodeURIComponent(runnerId)}`);
        await keyValue.removeItem(LINKED_RUNNER_KEY);
      });
      return () => {
        isInFront = false;
      };
    }, [keyValue]),
  );
}
