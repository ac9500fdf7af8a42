import { useMutationState, type QueryKey } from '@tanstack/react-query';
import { applyChange, type Change } from './applyChange';
import { CHANGES_KEY } from './changeRelationship';

/** The data with the taps that still wait for the server laid over it. */
export function usePendingChanges<Data>(data: Data, queryKey: QueryKey = []): Data {
  const changes = useMutationState({
    filters: { mutationKey: CHANGES_KEY, status: 'pending' },
    select: ({ state }) => state.variables as Change,
  });
  return changes.reduce((shown, change) => applyChange(queryKey, shown, change), data);
}
