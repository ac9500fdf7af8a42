import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '@/src/hooks/useServices';
import type { SyncState } from '@/src/services/contacts/contactSync';
import { askFirst } from '@/src/store/dialogStore';
import { showFailure, showToast } from '@/src/store/toastStore';

type Action = UseMutationResult<void, Error, void>;

/** Progress changes many times a second, so each component takes only the part that it shows. */
export function useSyncState<Part>(select: (state: SyncState) => Part): Part {
  return useStore(useServices().contactSync.state, select);
}

export function useConnectContacts(): Action {
  return useMutation({ mutationFn: useServices().contactSync.connect, onError: showFailure });
}

export function useChooseMoreContacts(): Action {
  const { devices, contactSync } = useServices();
  return useMutation({
    mutationFn: devices.contacts.chooseMore,
    onSuccess: () => void contactSync.check(),
    onError: showFailure,
  });
}

export function useDisconnectContacts(): Action {
  const { contactSync } = useServices();
  return useMutation({
    async mutationFn() {
      const agreed = await askFirst({
        title: 'Disconnect contacts?',
        message:
          'We erase our keyed copy of the hashes, and this phone forgets your matches. You keep following everyone you follow.',
        label: 'Disconnect',
      });
      if (!agreed) return;
      await contactSync.disconnect();
      showToast('Contacts are disconnected.');
    },
    onError: showFailure,
  });
}
