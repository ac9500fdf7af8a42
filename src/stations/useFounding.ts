import {
  hasErrorCode,
  isAccurate,
  pinWithinReach,
  STATION_NAME_MAX,
  stationsApi,
  toPositionParam,
  type FoundingPreview,
  type LatLon,
} from '@lamppost/core';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import type { NameForm } from '@/src/account/useNameForm';
import { useServices } from '@/src/hooks/useServices';
import { usePosition } from '@/src/location/usePosition';
import { stationKeys } from './stationKeys';
import { useSettledPosition } from './useSettledPosition';
import { useStationNameForm } from './useStationNameForm';

const GPS_JITTER_M = 10;

/** A pin stays for good, so it waits for a fix that a run would accept too. */
export function useFounderPosition(): LatLon | null {
  const position = usePosition();
  return useSettledPosition(position && isAccurate(position) ? position : null, GPS_JITTER_M);
}

interface Founding {
  pin: LatLon;
  movePin: (to: LatLon) => void;
  preview: UseQueryResult<FoundingPreview>;
  form: NameForm;
}

export function useFounding(runner: LatLon): Founding {
  const { api } = useServices();
  const [dragged, movePin] = useState<LatLon | null>(null);
  const pin = pinWithinReach(runner, dragged ?? runner);

  const preview = useQuery({
    queryKey: stationKeys.preview(pin),
    queryFn: () => api.call(stationsApi.preview, { query: { at: toPositionParam(pin) } }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  const form = useStationNameForm({
    prefilled: Array.from(preview.data?.neighborhood ?? '')
      .slice(0, STATION_NAME_MAX)
      .join(''),
    async send(name) {
      try {
        return await api.call(stationsApi.found, { body: { ...pin, name } });
      } catch (error) {
        if (hasErrorCode(error, 'conflict')) void preview.refetch();
        throw error;
      }
    },
    onSaved: ({ id }) => router.replace(`/stations/${id}`),
  });
  // The preview tells of a conflict, and stops once the pin is dragged clear.
  const error = hasErrorCode(form.error, 'conflict') ? null : form.error;
  return { pin, movePin, preview, form: { ...form, error } };
}
