import {
  codeSchema,
  emailSchema,
  identifiersApi,
  parseOrRefuse,
  readOwnNumber,
  type AddedKind,
  type Audience,
} from '@lamppost/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '@/src/hooks/useServices';
import { IDENTIFIERS_KEY } from './useIdentifiers';

export interface Claim {
  kind: AddedKind;
  value: string;
  audience: Audience;
}

/** Takes what was typed, and resolves to the number or address that the code went to. */
export function useCodeRequest(kind: AddedKind): UseMutationResult<string, Error, string> {
  const { api, devices } = useServices();
  return useMutation({
    async mutationFn(typed) {
      const value =
        kind === 'phone'
          ? readOwnNumber(typed, devices.contacts.region())
          : parseOrRefuse(emailSchema, typed);
      await api.call(identifiersApi.sendCode, { params: { kind }, body: { value } });
      return value;
    },
  });
}

export function useVerification({ kind, ...claim }: Claim): UseMutationResult<void, Error, string> {
  const { api, queryClient, contactSync } = useServices();
  return useMutation({
    async mutationFn(typed) {
      const body = { ...claim, code: parseOrRefuse(codeSchema, typed) };
      queryClient.setQueryData(
        IDENTIFIERS_KEY,
        await api.call(identifiersApi.verify, { params: { kind }, body }),
      );
      void queryClient.invalidateQueries({ queryKey: ['inbox'] });
      // Local numbers in the book can now be read, and friends who know this one can be found.
      void contactSync.check();
    },
  });
}
