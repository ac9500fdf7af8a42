import type { Reachable } from '../server/client';

/** Lets `createClient` call a server in another process. */
export function overHttp(serverUrl: string): Reachable {
  return {
    app: {
      async inject({ method, url, headers, payload, remoteAddress }) {
        const isJson = payload !== undefined && !Buffer.isBuffer(payload);
        const response = await fetch(serverUrl + url, {
          method,
          body: isJson ? JSON.stringify(payload) : (payload as Buffer<ArrayBuffer> | undefined),
          headers: {
            ...(isJson && { 'content-type': 'application/json' }),
            ...(remoteAddress && { 'x-forwarded-for': remoteAddress }),
            ...headers,
          },
        });
        const rawPayload = Buffer.from(await response.arrayBuffer());
        return {
          statusCode: response.status,
          headers: Object.fromEntries(response.headers),
          rawPayload,
          get body() {
            return rawPayload.toString();
          },
          json: () => JSON.parse(rawPayload.toString()) as never,
        };
      },
    },
  };
}
