import {
  accountsApi,
  codeSchema,
  deletionApi,
  parseOrRefuse,
  type DeletionTiming,
} from '@lamppost/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { AppleDevice } from '@/src/devices/apple';
import { useServices } from '@/src/hooks/useServices';
import { useAccount } from '@/src/store/accountStore';

/** Null unless both the account and this phone have Apple's sign-in. */
export function useOwnApple(): AppleDevice | null {
  const { apple } = useServices().devices;
  return useAccount().hasApple ? apple : null;
}

/** Mails a code as soon as the form appears. */
export function useDeletionMail(): UseMutationResult<void, Error, void> {
  const { api } = useServices();
  const mail = useMutation({ mutationFn: (): Promise<void> => api.call(deletionApi.mailCode) });
  const { mutate } = mail;
  useEffect(() => mutate(), [mutate]);
  return mail;
}

export function useDeleteWithCode(when: DeletionTiming): UseMutationResult<void, Error, string> {
  const { departures } = useServices();
  return useMutation({
    mutationFn: async (typed) =>
      departures.request(when, { by: 'code', code: parseOrRefuse(codeSchema, typed) }),
  });
}

export function useDeleteWithApple(when: DeletionTiming): UseMutationResult<void, Error, void> {
  const { api, devices, departures } = useServices();
  return useMutation({
    async mutationFn() {
      const { nonce } = await api.call(accountsApi.appleNonce);
      const authorized = await devices.apple?.authorize(nonce);
      if (authorized) await departures.request(when, { by: 'apple', ...authorized.proof });
    },
  });
}
