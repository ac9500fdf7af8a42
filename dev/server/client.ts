import { randomUUID } from 'node:crypto';
import {
  accountsApi,
  ApiError,
  binary,
  urlOf,
  type AccountChanges,
  type AnyInput,
  type Binary,
  type CallArguments,
  type OutputOf,
  type Route,
} from '@lamppost/core';
import { signInVerified } from '@lamppost/server/accounts/mailSignIn';
import type { Server } from '@lamppost/server/server';
import type { LightMyRequestResponse } from 'fastify';

type Input<R extends Route> = R['body'] extends Binary ? [input: AnyInput] : CallArguments<R>;

/** Calls the real routes without a network in between. A binary body is a Buffer. */
export interface Client {
  /** The answer's JSON. A refusal throws its `ApiError`. */
  call: <R extends Route>(route: R, ...input: Input<R>) => Promise<OutputOf<R>>;
  /** The whole response, whatever its status. */
  send: (route: Route, input?: AnyInput) => Promise<LightMyRequestResponse>;
}

export interface RunnerClient extends Client {
  id: string;
  name: string;
  email: string;
  token: string;
}

export function createClient(
  { app }: Server,
  { token, address }: { token?: string; address?: string } = {},
): Client {
  const send: Client['send'] = (route, input = {}) =>
    app.inject({
      method: route.method,
      url: urlOf(route, input),
      payload: input.body as object | undefined,
      remoteAddress: address,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(route.body === binary && { 'content-type': 'application/octet-stream' }),
      },
    });

  return {
    send,
    async call(route, ...[input]) {
      const response = await send(route, input as AnyInput | undefined);
      if (response.statusCode >= 400) throw ApiError.fromBody(response.json());
      return (route.response && response.json()) as never;
    },
  };
}

export type Profile = AccountChanges & { email?: string };

/** A runner who has finished onboarding, and whom anyone may follow unless the profile says otherwise. */
export async function signUp(
  server: Server,
  name: string,
  profile: Profile = {},
): Promise<RunnerClient> {
  const { email = `${randomUUID().slice(0, 8)}@example.com`, ...changes } = profile;
  const { token, account } = await signInVerified(server.ctx, email);
  const client = createClient(server, { token });
  await client.call(accountsApi.update, {
    body: { displayName: name, followPolicy: 'anyone', ...changes },
  });
  await client.call(accountsApi.finishOnboarding);
  return { ...client, id: account.id, name, email, token };
}
