import {
  accountsApi,
  ApiError,
  hasErrorCode,
  SECOND_MS,
  unreachable,
  urlOf,
  type AnyInput,
  type CallArguments,
  type InputOf,
  type OutputOf,
  type Route,
} from '@lamppost/core';
import axios from 'axios';
import type { Devices } from '@/src/devices';
import type { Transfer } from '@/src/devices/files';
import type { Session } from './session';

const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS;

export interface CallOptions extends Pick<Transfer, 'signal' | 'onProgress'> {
  timeoutMs?: number;
  /** Refuses to send the call under any other account. */
  asAccount?: string;
  /** Sends this token in place of the signed-in account's. */
  withToken?: string;
}

/** Every failure is an `ApiError` with a sentence for the runner. */
export interface Api {
  call: <R extends Route>(
    route: R,
    ...input: CallArguments<R, CallOptions>
  ) => Promise<OutputOf<R>>;
  upload: <R extends Route>(
    route: R,
    uri: string,
    input: InputOf<R> & CallOptions,
  ) => Promise<OutputOf<R>>;
  /** Returns the URI of the downloaded file. */
  download: <R extends Route>(
    route: R,
    name: string,
    input: InputOf<R> & CallOptions,
  ) => Promise<string>;
  refreshAccount: () => Promise<void>;
}

type Input = AnyInput & CallOptions;
type Transport = (transfer: Transfer) => Promise<{ status: number; data: unknown }>;

export function createApi(
  { serverUrl, online, files }: Pick<Devices, 'serverUrl' | 'online' | 'files'>,
  session: Session,
): Api {
  const failUnreachable = (): never => {
    throw unreachable();
  };

  async function exchange(route: Route, input: Input, transport: Transport): Promise<never> {
    if (!online.getState()) throw unreachable();
    const token =
      route.access === 'public'
        ? null
        : (input.withToken ?? (await session.token().catch(failUnreachable)));
    const accountId = session.accountId();
    const isNobodyIn = route.access !== 'public' && token === null && accountId === null;
    if (isNobodyIn || (input.asAccount !== undefined && input.asAccount !== accountId)) {
      throw new ApiError('signedOut', 'Please sign in again.');
    }

    const { status, data } = await transport({
      url: serverUrl + urlOf(route, input),
      headers: token === null ? {} : { authorization: `Bearer ${token}` },
      signal: input.signal,
      onProgress: input.onProgress,
    }).catch(failUnreachable);
    if (route.response ? status === 200 && data !== undefined : status === 204)
      return data as never;

    const error = ApiError.fromBody(data);
    if (route.access !== 'public' && hasErrorCode(error, 'signedOut', 'erased'))
      await session.refused(token);
    if (hasErrorCode(error, 'suspended', 'leaving')) await api.refreshAccount();
    throw error;
  }

  // Strict parsing, so that a Wi-Fi portal's page never passes for an answer.
  const parse = (text: string): unknown => (text === '' ? undefined : JSON.parse(text));

  const api: Api = {
    call(route, ...[given = {}]) {
      const input = given as Input;
      return exchange(route, input, async ({ url, headers, signal }) => {
        const { status, data } = await axios.request<string>({
          url,
          signal,
          method: route.method,
          // Without a body, axios would name a form as the content's type.
          headers: { ...headers, 'content-type': route.body ? 'application/json' : false },
          data: input.body,
          timeout: input.timeoutMs ?? DEFAULT_TIMEOUT_MS,
          responseType: 'text',
          validateStatus: null,
        });
        return { status, data: parse(data) };
      });
    },

    upload: (route, uri, input) =>
      exchange(route, input, async (transfer) => {
        const headers = { ...transfer.headers, 'content-type': 'application/octet-stream' };
        const { status, body } = await files.upload(uri, { ...transfer, headers });
        return { status, data: parse(body) };
      }),

    download: (route, name, input) =>
      exchange(route, input, async (transfer) => ({
        status: 200,
        data: await files.download(name, transfer),
      })),

    refreshAccount: async () => session.update(await api.call(accountsApi.me)),
  };
  return api;
}
