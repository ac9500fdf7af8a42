import {
  accountsApi,
  ApiError,
  MAX_PICTURE_BYTES,
  mediaApi,
  parseOrRefuse,
  type AccountChanges,
} from '@lamppost/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '@/src/hooks/useServices';
import { showFailure } from '@/src/store/toastStore';

/** While it is pending, `variables` holds the values to show. */
export function useAccountUpdate(): UseMutationResult<void, Error, AccountChanges> {
  const { api, session, queryClient } = useServices();
  return useMutation({
    scope: { id: 'account' },
    async mutationFn(changes) {
      const body = parseOrRefuse(accountsApi.update.body, changes);
      await session.update(await api.call(accountsApi.update, { body }));
      if (body.displayName) void queryClient.invalidateQueries();
    },
  });
}

export function useAvatarChange(): UseMutationResult<void, Error, 'pick' | 'remove'> {
  const { api, devices, queryClient } = useServices();

  async function pickAndUpload(): Promise<void> {
    const photo = await devices.picker.pick({
      source: 'library',
      kinds: ['photo'],
      cropSquare: true,
    });
    if (typeof photo === 'string') return;
    try {
      if ((photo.bytes ?? 0) > MAX_PICTURE_BYTES) {
        throw new ApiError('tooLarge', `Pick a photo of up to ${MAX_PICTURE_BYTES / 1e6} MB.`);
      }
      await api.upload(mediaApi.upload, photo.uri, { query: { kind: 'avatar' } });
    } finally {
      devices.files.remove(photo.uri);
    }
  }

  return useMutation({
    async mutationFn(change) {
      await (change === 'pick' ? pickAndUpload() : api.call(mediaApi.removeAvatar));
      await api.refreshAccount();
      void queryClient.invalidateQueries();
    },
  });
}

export function useFinishOnboarding(): UseMutationResult<void, Error, void> {
  const { api, session } = useServices();
  return useMutation({
    mutationFn: async () => session.update(await api.call(accountsApi.finishOnboarding)),
    onError: showFailure,
  });
}
