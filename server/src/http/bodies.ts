import { ApiError, binary, hasMoreValuesThan, type Route } from '@lamppost/core';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Upload } from '../platform/feature';
import { tooLarge } from './errors';

/** Our large bodies are one long string each. This leaves room for a comment of nothing but commas. */
const MAX_JSON_VALUES = 10_000;

/** An upload is left unread, for `readUpload` to stream. */
export function addBodyParser(scope: FastifyInstance, route: Route): void {
  scope.removeAllContentTypeParsers();
  if (route.body === binary) {
    scope.addContentTypeParser('*', (_request, _payload, done) => done(null));
    return;
  }
  const parseJson = scope.getDefaultJsonParser('error', 'error');
  scope.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      if (hasMoreValuesThan(text, MAX_JSON_VALUES))
        done(new ApiError('tooLarge', 'This request has too many parts.'));
      else void parseJson(request, text, done);
    },
  );
}

export async function* readUpload(request: FastifyRequest, maxBytes: number): Upload {
  let received = 0;
  // Destroying the request would cut the connection before the refusal is sent.
  for await (const chunk of request.raw.iterator({ destroyOnReturn: false }) as Upload) {
    received += chunk.length;
    if (received > maxBytes) throw tooLarge(maxBytes);
    yield chunk;
  }
}
