import { inSentence, type Runner } from '@lamppost/core';
import { useServices } from '@/src/hooks/useServices';
import { useAccount } from '@/src/store/accountStore';
import { showFailure } from '@/src/store/toastStore';

/** Hands a runner's profile link, by default one's own, to the share sheet. */
export function useShareProfile(runner?: Runner): () => Promise<void> {
  const { serverUrl, share } = useServices().devices;
  const ownId = useAccount().id;
  const link = `${serverUrl}/runner/?id=${runner?.id ?? ownId}`;
  return () =>
    share
      .shareText(`Follow ${inSentence(runner?.displayName ?? 'me')} on Lamppost: ${link}`)
      .catch(showFailure);
}
