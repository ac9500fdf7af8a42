import { useMutation, useQuery } from '@tanstack/react-query';
import { useServices } from '@/src/hooks/useServices';
import { useAccount } from '@/src/store/accountStore';
import { showFailure, showToast } from '@/src/store/toastStore';
import { useIdentifiers, useOffersNumbers } from './useIdentifiers';

const STORAGE_NAME = 'numberOfferSkipped';

/** The Friends tab offers to add a number until there is one, or the runner skips it. */
export function useNumberOffer(): { isOpen: boolean; skip: () => void } {
  const { storage } = useServices();
  const { id } = useAccount();
  const offersNumbers = useOffersNumbers();
  const hasNumber = useIdentifiers().data?.some(({ kind }) => kind === 'phone');
  const skipped = useQuery({
    queryKey: ['contacts', STORAGE_NAME],
    queryFn: async () => (await storage.read<boolean>(id, STORAGE_NAME)) ?? false,
  });
  const skip = useMutation({
    async mutationFn() {
      await storage.write(id, STORAGE_NAME, true);
      await skipped.refetch();
      showToast('You can add a number in Settings any time.');
    },
    onError: showFailure,
  });
  return {
    isOpen: offersNumbers && hasNumber === false && skipped.data === false,
    skip: skip.mutate,
  };
}
