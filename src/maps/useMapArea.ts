import { mapsApi, type MapArea } from '@lamppost/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@/src/hooks/useServices';
import { KEPT_OFFLINE } from '@/src/services/queryCache';

export function useMapArea(): UseQueryResult<MapArea> {
  const { api } = useServices();
  return useQuery({ ...KEPT_OFFLINE, queryKey: ['map'], queryFn: () => api.call(mapsApi.area) });
}
