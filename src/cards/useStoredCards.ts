import { CARD_FORMATS, cardsApi, type RunCard } from '@lamppost/core';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '@/src/hooks/useServices';
import { STORED_CARDS_KEY } from '@/src/services/cards/cardOutbox';
import { downloadCard } from '@/src/services/cards/videoCard';
import { askFirst } from '@/src/store/dialogStore';
import { showFailure } from '@/src/store/toastStore';

/** None while the server is out of reach or lacks the run. */
export function useStoredCards(runId: string): RunCard[] {
  const { api } = useServices();
  const { data } = useQuery({
    queryKey: [...STORED_CARDS_KEY, runId],
    queryFn: () => api.call(cardsApi.ofRun, { params: { id: runId } }),
    staleTime: 0,
  });
  return data?.cards ?? [];
}

export function useShareAgain(card: RunCard): UseMutationResult<void, Error, void> {
  const { api, devices } = useServices();
  return useMutation({
    mutationFn: async () =>
      devices.share.shareFile(await downloadCard(api, card), CARD_FORMATS[card.kind].mimeType),
    onError: showFailure,
  });
}

export function useCardRemoval({ id }: RunCard): UseMutationResult<void, Error, void> {
  const { api, queryClient } = useServices();
  return useMutation({
    async mutationFn() {
      const isSure = await askFirst({
        title: 'Delete this card?',
        message: 'Copies that you shared or saved stay where they are.',
        label: 'Delete card',
      });
      if (!isSure) return;
      await api.call(cardsApi.remove, { params: { id } });
      await queryClient.invalidateQueries({ queryKey: STORED_CARDS_KEY });
    },
    onError: showFailure,
  });
}
