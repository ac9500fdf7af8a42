import { accountsApi, hasErrorCode, moderationApi, type Account } from '@lamppost/core';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { callPublic, createApi } from '../api';

const TOKEN_KEY = 'console.token';

const readToken = (): string | null => localStorage.getItem(TOKEN_KEY);

function keepToken(token: string | null): void {
  if (token === null) localStorage.removeItem(TOKEN_KEY);
  else localStorage.setItem(TOKEN_KEY, token);
  // The browser tells only the other tabs.
  window.dispatchEvent(new StorageEvent('storage', { key: TOKEN_KEY }));
}

function subscribe(onChange: () => void): () => void {
  window.addEventListener('storage', onChange);
  return () => window.removeEventListener('storage', onChange);
}

/** Undefined in the exported HTML, which cannot know whether anyone is signed in. */
export function useToken(): string | null | undefined {
  return useSyncExternalStore(subscribe, readToken, () => undefined);
}

export const callAsModerator = createApi({
  token: readToken,
  onRefusal(error) {
    if (hasErrorCode(error, 'signedOut', 'erased')) keepToken(null);
  },
});

export function mailCode(email: string): Promise<void> {
  return callPublic(moderationApi.mailCode, { body: { email } });
}

export async function signIn(body: { email: string; code: string }): Promise<void> {
  keepToken((await callPublic(moderationApi.signIn, { body })).token);
}

export function useAccount(): UseQueryResult<Account> {
  return useQuery({ queryKey: ['me'], queryFn: () => callAsModerator(accountsApi.me) });
}

/** This browser forgets the token even if the server cannot be told. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: (): Promise<void> => callAsModerator(accountsApi.signOut),
    onSettled: () => keepToken(null),
  });
}
