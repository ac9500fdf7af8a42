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
  type SignIn,
} from '@lamppost/core';
import { signInVerified } from '@lamppost/server/accounts/mailSignIn';
import type { Server } from '@lamppost/server/server';
import type { LightMyRequestResponse } from 'fastify';

type Input<R extends Route> = R['body'] extends Binary ? [input: AnyInput] : CallArguments<R>;

export type Answer = Pick<
  LightMyRequestResponse,
  'statusCode' | 'headers' | 'rawPayload' | 'body' | 'json'
>;

export interface ApiRequest {
  method: Route['method'];
  url: string;
  headers: Record<string, string>;
  payload?: object;
  remoteAddress?: string;
}

/** A server in this process, or anything else that answers a request as one would. */
export interface Reachable {
  app: { inject: (request: ApiRequest) => Promise<Answer> };
}

/** Calls the real routes. A binary body is a Buffer. */
export interface Client {
  /** The answer's JSON. A refusal throws its `ApiError`. */
  call: <R extends Route>(route: R, ...input: Input<R>) => Promise<OutputOf<R>>;
  /** The whole answer, whatever its status. */
  send: (route: Route, input?: AnyInput) => Promise<Answer>;
}

export interface RunnerClient extends Client {
  id: string;
  name: string;
  email: string;
  token: string;
}

export function createClient(
  { app }: Reachable,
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

export const madeUpEmail = (): string => `${randomUUID().slice(0, 8)}@example.com`;

/** Finishes onboarding. Anyone may follow the runner, unless the changes say otherwise. */
export async function onboard(
  server: Reachable,
  { token, account }: SignIn,
  name: string,
  changes: AccountChanges,
): Promise<RunnerClient> {
  const client = createClient(server, { token });
  await client.call(accountsApi.update, {
    body: { displayName: name, followPolicy: 'anyone', ...changes },
  });
  await client.call(accountsApi.finishOnboarding);
  return { ...client, id: account.id, name, email: account.email ?? '', token };
}

export async function signUp(
  server: Server,
  name: string,
  { email = madeUpEmail(), ...changes }: Profile = {},
): Promise<RunnerClient> {
  return onboard(server, await signInVerified(server.ctx, email), name, changes);
}
