import type { Person } from '@lamppost/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useMemo } from 'react';
import { useServices } from '@/src/hooks/useServices';
import type { MatchList } from '@/src/services/contacts/checkBook';
import { isNewMatch } from '@/src/services/contacts/connection';
import { KEPT_OFFLINE } from '@/src/services/queryCache';
import { useSyncState } from './useContactSync';

export const MATCHES_KEY = ['contacts', 'matches'];

export interface ShownMatch {
  person: Person;
  savedAs: string | undefined;
  isNew: boolean;
}

export function useMatchList(): UseQueryResult<MatchList> {
  const { contactSync, queryClient } = useServices();
  useEffect(
    () =>
      contactSync.state.subscribe(({ outcome }, before) => {
        if (outcome && outcome !== before.outcome) queryClient.setQueryData(MATCHES_KEY, outcome);
      }),
    [contactSync, queryClient],
  );
  return useQuery({
    ...KEPT_OFFLINE,
    queryKey: MATCHES_KEY,
    queryFn: contactSync.matches,
  });
}

/** Friends who have just joined come first. */
export function useShownMatches(): ShownMatch[] {
  const { data } = useMatchList();
  const connection = useSyncState((state) => state.connection);
  return useMemo(() => {
    if (!data || !connection) return [];
    const shown = data.matches.map((match) => ({
      person: match.person,
      savedAs: match.finds.map(({ savedAs }) => savedAs).find(Boolean),
      isNew: isNewMatch(match, connection),
    }));
    return [...shown.filter(({ isNew }) => isNew), ...shown.filter(({ isNew }) => !isNew)];
  }, [data, connection]);
}

/** The marks stay for as long as the runner looks at them. */
export function useMarkSeenOnLeaving(): void {
  const { contactSync } = useServices();
  useFocusEffect(useCallback(() => () => void contactSync.markSeen(), [contactSync]));
}
