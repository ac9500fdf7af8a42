import { parseOrRefuse, stationNameSchema, type StationDetail } from '@lamppost/core';
import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import type { NameForm } from '@/src/account/useNameForm';
import { useServices } from '@/src/hooks/useServices';
import { askFirst } from '@/src/store/dialogStore';
import { stationKeys } from './stationKeys';

interface Options {
  /** Shown until the runner types. */
  prefilled: string;
  send: (name: string) => Promise<StationDetail>;
  onSaved: (station: StationDetail) => void;
}

export function useStationNameForm({ prefilled, send, onSaved }: Options): NameForm {
  const { queryClient } = useServices();
  const navigation = useNavigation();
  const [typed, setTyped] = useState<string | null>(null);
  const name = typed ?? prefilled;

  const saving = useMutation({
    mutationFn: async () => send(parseOrRefuse(stationNameSchema, name)),
    onSuccess(station) {
      queryClient.setQueryData(stationKeys.station(station.id), station);
      void queryClient.invalidateQueries({ queryKey: stationKeys.nearby });
    },
  });
  const isSaving = saving.isPending || saving.isSuccess;

  usePreventRemove(name !== prefilled && name !== '' && !isSaving, ({ data }) => {
    void askFirst({
      title: 'Discard this name?',
      label: 'Discard',
      dismissLabel: 'Keep editing',
    }).then((agreed) => {
      if (agreed) navigation.dispatch(data.action);
    });
  });

  return {
    name,
    setName(text) {
      setTyped(text);
      if (saving.isError) saving.reset();
    },
    save() {
      if (!isSaving) saving.mutate(undefined, { onSuccess: (station) => onSaved(station) });
    },
    isSaving,
    error: saving.error,
  };
}
