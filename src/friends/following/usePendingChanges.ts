import { useMutationState, type QueryKey } from '@tanstack/react-query';
import { applyChange, type Change } from './applyChange';
import { CHANGES_KEY } from './changeRelationship';

/** The taps that still wait for the server. */
export function useUnconfirmedChanges(): Change[] {
  return useMutationState({
    filters: { mutationKey: CHANGES_KEY, status: 'pending' },
    select: ({ state }) => state.variables as Change,
  });
}

/** The data with those taps laid over it. */
export function usePendingChanges<Data>(data: Data, queryKey: QueryKey = []): Data {
  return useUnconfirmedChanges().reduce(
    (shown, change) => applyChange(queryKey, shown, change),
    data,
  );
}
