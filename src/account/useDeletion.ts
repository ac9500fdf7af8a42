import { deletionApi, hasErrorCode, type Footprint, type OwnDeletion } from '@lamppost/core';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '@/src/hooks/useServices';
import { usePendingRuns } from '@/src/runs/usePendingRuns';
import type { DepartureState } from '@/src/services/account/departures';
import { askFirst } from '@/src/store/dialogStore';
import { showFailure } from '@/src/store/toastStore';

export function useDepartureState(): DepartureState {
  return useStore(useServices().departures.state);
}

export function useFootprint(): UseQueryResult<Footprint> {
  const { api } = useServices();
  // The counts are read again whenever a waiting run has uploaded.
  const waiting = usePendingRuns().length;
  return useQuery({
    queryKey: ['footprint', waiting],
    placeholderData: keepPreviousData,
    queryFn: () => api.call(deletionApi.footprint),
    staleTime: 0,
  });
}

export function useOwnDeletion(): UseQueryResult<OwnDeletion> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['deletion'],
    staleTime: 0,
    queryFn: () =>
      api.call(deletionApi.state).catch(async (error: unknown) => {
        // The account was kept from another phone.
        if (hasErrorCode(error, 'notFound')) await api.refreshAccount();
        throw error;
      }),
  });
}

/** `askForProof` is called if the sign-in is too old to count as one. */
export function useEraseNow(askForProof: () => void): UseMutationResult<void, Error, void> {
  const { departures } = useServices();
  return useMutation({
    async mutationFn() {
      const agreed = await askFirst({
        title: 'Erase your account now?',
        message:
          'Your runs go for good, and so does any copy of your data that you haven’t saved. This cannot be undone.',
        label: 'Erase now',
      });
      if (agreed) await departures.eraseNow();
    },
    onError: (error) => (hasErrorCode(error, 'forbidden') ? askForProof() : showFailure(error)),
  });
}
