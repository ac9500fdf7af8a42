import { SECOND_MS } from '@lamppost/core';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { LocationAccess } from '@/src/devices/location';
import { useServices } from '@/src/hooks/useServices';

const queryKey = ['locationAccess'];
const RECHECK_MS = 2 * SECOND_MS;

/** Read again whenever the app returns to the front, as it does from the system settings. */
export function useLocationAccess(): {
  access: LocationAccess | undefined;
  request: () => Promise<LocationAccess>;
} {
  const { location } = useServices().devices;
  const queryClient = useQueryClient();
  const { data: access } = useQuery({
    queryKey,
    queryFn: location.access,
    staleTime: 0,
    // Android's quick settings turn location on without the app ever leaving the front.
    refetchInterval: ({ state }) => state.data === 'off' && RECHECK_MS,
  });

  async function request(): Promise<LocationAccess> {
    const answer = await location.requestAccess();
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, answer);
    return answer;
  }
  return { access, request };
}
