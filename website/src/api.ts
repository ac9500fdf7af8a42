import {
  ApiError,
  SECOND_MS,
  unreachable,
  urlOf,
  type AnyInput,
  type CallArguments,
  type OutputOf,
  type Route,
} from '@lamppost/core';

const TIMEOUT_MS = 30 * SECOND_MS;

/** Every failure is an `ApiError` with a sentence for the reader. */
export type CallApi = <R extends Route>(
  route: R,
  ...input: CallArguments<R>
) => Promise<OutputOf<R>>;

interface Credentials {
  token: () => string | null;
  onRefusal: (error: ApiError) => void;
}

async function send(
  route: Route,
  input: AnyInput,
  token?: string | null,
): Promise<{ status: number; data: unknown }> {
  try {
    const response = await fetch(urlOf(route, input), {
      method: route.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(route.body && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(input.body),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    });
    const { status } = response;
    return { status, data: status === 204 ? undefined : await response.json() };
  } catch {
    throw unreachable();
  }
}

/** Calls the server that serves these pages. */
export function createApi(credentials?: Credentials): CallApi {
  return async (route, ...[input = {}]) => {
    const { status, data } = await send(route, input as AnyInput, credentials?.token());
    if (status === (route.response ? 200 : 204)) return data as never;
    const error = ApiError.fromBody(data);
    credentials?.onRefusal(error);
    throw error;
  };
}

export const callPublic = createApi();
