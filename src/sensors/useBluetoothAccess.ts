import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import type { BluetoothAccess } from '@/src/devices/heartRate';
import { useServices } from '@/src/hooks/useServices';
import { showFailure } from '@/src/store/toastStore';

const queryKey = ['bluetoothAccess'];

/** Read again when the radio is switched, and when the app returns from the system settings. */
export function useBluetoothAccess(): UseQueryResult<BluetoothAccess> {
  const { heartRate } = useServices().devices;
  const query = useQuery({ queryKey, queryFn: heartRate.access, staleTime: 0 });
  const { refetch } = query;
  useEffect(() => heartRate.onRadioChange(() => void refetch()), [heartRate, refetch]);
  return query;
}

export function useBluetoothRequest(): UseMutationResult<BluetoothAccess, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: useServices().devices.heartRate.requestAccess,
    onError: showFailure,
    async onSuccess(answer) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, answer);
    },
  });
}
