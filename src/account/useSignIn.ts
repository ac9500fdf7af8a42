import {
  accountsApi,
  codeSchema,
  displayNameSchema,
  emailSchema,
  parseOrRefuse,
} from '@lamppost/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useServices } from '@/src/hooks/useServices';

/** Resolves to the address that the mail went to. */
export function useSignInMail(): UseMutationResult<string, Error, string> {
  const { api } = useServices();
  return useMutation({
    async mutationFn(typed) {
      const email = parseOrRefuse(emailSchema, typed);
      await api.call(accountsApi.mailSignIn, { body: { email } });
      return email;
    },
  });
}

export function useCodeSignIn(email: string): UseMutationResult<void, Error, string> {
  const { api, session } = useServices();
  return useMutation({
    async mutationFn(typed) {
      const code = parseOrRefuse(codeSchema, typed);
      await session.begin(await api.call(accountsApi.signInWithCode, { body: { email, code } }));
    },
  });
}

/** Spends the link that opened the screen, if one did. */
export function useLinkSignIn(): UseMutationResult<void, Error, string> {
  const { api, session } = useServices();
  const { '#': linkToken } = useLocalSearchParams<{ '#'?: string }>();
  const signIn = useMutation({
    mutationFn: async (token: string) =>
      session.begin(await api.call(accountsApi.signInWithLink, { body: { linkToken: token } })),
  });
  const { mutate } = signIn;
  useEffect(() => {
    if (linkToken) mutate(linkToken);
  }, [linkToken, mutate]);
  return signIn;
}

export function useAppleSignIn(): UseMutationResult<void, Error, void> {
  const { api, session, devices } = useServices();
  return useMutation({
    async mutationFn() {
      const { nonce } = await api.call(accountsApi.appleNonce);
      const authorized = await devices.apple?.authorize(nonce);
      if (!authorized) return;
      const signIn = await api.call(accountsApi.signInWithApple, { body: authorized.proof });
      await session.begin(signIn);

      // Apple gives the name only this once, and onboarding offers it for editing.
      const displayName = displayNameSchema.safeParse(authorized.name).data;
      if (displayName && signIn.account.displayName === null) {
        await session.update(await api.call(accountsApi.update, { body: { displayName } }));
      }
    },
  });
}
