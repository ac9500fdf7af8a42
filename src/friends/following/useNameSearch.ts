import { followingApi, tidyLine, type OutputOf } from '@lamppost/core';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useRefetchOnReturn } from '@/src/hooks/useRefetchOnReturn';
import { useServices } from '@/src/hooks/useServices';
import { runnerKeys } from './keys';

const TYPING_PAUSE_MS = 200;

/** Searches when the typing pauses, and keeps the last results in view meanwhile. */
export function useNameSearch(typed: string): UseQueryResult<OutputOf<typeof followingApi.search>> {
  const { api } = useServices();
  const [name, setName] = useState(tidyLine(typed));
  useEffect(() => {
    const timer = setTimeout(() => setName(tidyLine(typed)), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  const search = useQuery({
    queryKey: runnerKeys.search(name),
    queryFn: ({ signal }) => api.call(followingApi.search, { query: { name }, signal }),
    placeholderData: keepPreviousData,
  });
  useRefetchOnReturn(search.refetch);
  return search;
}
