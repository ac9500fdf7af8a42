import type { Person } from '@lamppost/core';
import { useMutationState, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useFocusEffect, useNavigation } from 'expo-router';
import { useCallback, useEffect, useMemo } from 'react';
import { useServices } from '@/src/hooks/useServices';
import type { MatchList } from '@/src/services/contacts/checkBook';
import { isNewMatch } from '@/src/services/contacts/connection';
import { KEPT_OFFLINE } from '@/src/services/queryCache';
import { useSyncState } from './useContactSync';

export const MATCHES_KEY = ['contacts', 'matches'];
export const DISMISSALS_KEY = ['dismissal'];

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

/** Friends who have just joined come first. A match is gone while its dismissal is on its way. */
export function useShownMatches(): ShownMatch[] {
  const { data } = useMatchList();
  const connection = useSyncState((state) => state.connection);
  const dismissedIds = useMutationState({
    filters: { mutationKey: DISMISSALS_KEY, status: 'pending' },
    select: ({ state }) => (state.variables as Person).id,
  });
  return useMemo(() => {
    if (!data || !connection) return [];
    const kept = data.matches.filter(({ person }) => !dismissedIds.includes(person.id));
    const shown = kept.map((match) => ({
      person: match.person,
      savedAs: match.finds.map(({ savedAs }) => savedAs).find(Boolean),
      isNew: isNewMatch(match, connection),
    }));
    return [...shown.filter(({ isNew }) => isNew), ...shown.filter(({ isNew }) => !isNew)];
  }, [data, connection, dismissedIds]);
}

/** The marks stay until the runner changes tabs, so that opening one profile loses none of them. */
export function useMarkSeenOnLeaving(): void {
  const { contactSync } = useServices();
  const tabs = useNavigation();
  useFocusEffect(
    useCallback(() => {
      const thisTab = tabs.getState()?.index;
      return () => {
        if (tabs.getState()?.index !== thisTab) void contactSync.markSeen();
      };
    }, [contactSync, tabs]),
  );
}
