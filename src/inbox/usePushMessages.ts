import { router } from 'expo-router';
import { useEffect } from 'react';
import { refreshSocialData } from '@/src/friends/following/changeRelationship';
import { runnerKeys } from '@/src/friends/following/keys';
import { useServices } from '@/src/hooks/useServices';
import { showFailure, showToast } from '@/src/store/toastStore';

/** Shows each push as a toast, and keeps the badges current. */
export function usePushMessages(): void {
  const { push, realtime, queryClient } = useServices();

  useEffect(() => {
    push.register().catch(showFailure);
    return push.onMessage(({ text, path }) => {
      showToast(text, { label: 'View', onPress: () => router.navigate(path) });
      refreshSocialData(queryClient);
    });
  }, [push, queryClient]);

  // What was pushed while the socket was down is not sent again.
  useEffect(() => {
    const catchUp = (): void => {
      for (const queryKey of [['inbox'], runnerKeys.requests])
        void queryClient.invalidateQueries({ queryKey });
    };
    realtime.socket.on('connect', catchUp);
    return () => void realtime.socket.off('connect', catchUp);
  }, [realtime, queryClient]);
}
