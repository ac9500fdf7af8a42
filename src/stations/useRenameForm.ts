import { stationsApi, type Station } from '@lamppost/core';
import type { NameForm } from '@/src/account/useNameForm';
import { useServices } from '@/src/hooks/useServices';
import { useStationNameForm } from './useStationNameForm';

export function useRenameForm({ id, name: prefilled }: Station, onSaved: () => void): NameForm {
  const { api } = useServices();
  return useStationNameForm({
    prefilled,
    send: (name) => api.call(stationsApi.rename, { params: { id }, body: { name } }),
    onSaved,
  });
}
