import {
  identifiersApi,
  type AddedKind,
  type Audience,
  type Identifier,
  type IdentifierKind,
} from '@lamppost/core';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAbout } from '@/src/account/useAbout';
import { useServices } from '@/src/hooks/useServices';
import { KEPT_OFFLINE } from '@/src/services/queryCache';
import { askFirst } from '@/src/store/dialogStore';
import { showFailure } from '@/src/store/toastStore';

export const IDENTIFIERS_KEY = ['contacts', 'identifiers'];

export function useIdentifiers(): UseQueryResult<Identifier[]> {
  const { api } = useServices();
  return useQuery({
    ...KEPT_OFFLINE,
    queryKey: IDENTIFIERS_KEY,
    queryFn: () => api.call(identifiersApi.list),
    staleTime: 0,
  });
}

export function useIdentifier(kind: IdentifierKind): Identifier | undefined {
  return useIdentifiers().data?.find((identifier) => identifier.kind === kind);
}

/** A server without an SMS gateway cannot verify one. */
export function useOffersNumbers(): boolean {
  return useAbout().data?.offers.phoneNumbers ?? false;
}

/** Without a kind, it sets all identifiers. While it is pending, `variables` holds the value to show. */
export function useAudienceChange(): UseMutationResult<
  void,
  Error,
  { kind?: IdentifierKind; audience: Audience }
> {
  const { api, queryClient } = useServices();
  return useMutation({
    scope: { id: 'identifiers' },
    async mutationFn(body) {
      queryClient.setQueryData(
        IDENTIFIERS_KEY,
        await api.call(identifiersApi.setAudience, { body }),
      );
    },
    onError: showFailure,
  });
}

export function useIdentifierRemoval(
  kind: AddedKind,
  onRemoved: () => void,
): UseMutationResult<void, Error, void> {
  const { api, queryClient } = useServices();
  return useMutation({
    async mutationFn() {
      const agreed = await askFirst({
        title: kind === 'phone' ? 'Remove your number?' : 'Remove this address?',
        message: 'Friends can no longer find you by it. Those who follow you stay.',
        label: 'Remove',
      });
      if (!agreed) return;
      queryClient.setQueryData(
        IDENTIFIERS_KEY,
        await api.call(identifiersApi.remove, { params: { kind } }),
      );
      void queryClient.invalidateQueries({ queryKey: ['inbox'] });
      onRemoved();
    },
    onError: showFailure,
  });
}
