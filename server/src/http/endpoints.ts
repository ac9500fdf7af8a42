import { binary, errorBodySchema, parseOrRefuse, type Route } from '@lamppost/core';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import type { Context } from '../platform/context';
import type { Endpoint, FileReply, Upload } from '../platform/feature';
import { admit, type Admission } from './admission';
import { tooLarge } from './errors';

const DEFAULT_MAX_BODY_BYTES = 64_000;

async function* readUpload(request: FastifyRequest, maxBytes: number): Upload {
  let received = 0;
  // Destroying the request would cut the connection before the refusal is sent.
  for await (const chunk of request.raw.iterator({ destroyOnReturn: false }) as Upload) {
    received += chunk.length;
    if (received > maxBytes) throw tooLarge(maxBytes);
    yield chunk;
  }
}

function schemaOf(route: Route, tag: string): FastifySchema {
  return {
    summary: route.summary,
    tags: [tag],
    security: route.access === 'public' ? [] : [{ session: [route.access] }],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
    ...(route.body === binary && { consumes: ['application/octet-stream'] }),
    ...(route.response === binary && { produces: ['application/octet-stream'] }),
    response: {
      ...(route.response ? { 200: route.response } : { 204: z.undefined() }),
      default: errorBodySchema,
    },
  };
}

/** Registers one endpoint in a scope of its own, since uploads and JSON take different parsers. */
export function addEndpoint(
  scope: FastifyInstance,
  ctx: Context,
  endpoint: Endpoint,
  tag: string,
): void {
  const { route, respond } = endpoint;
  const bodyLimit = route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES;

  scope.decorateRequest('admission', null);
  if (route.body === binary) {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', (_request, _payload, done) => done(null));
  }

  scope.route({
    method: route.method,
    url: route.path,
    bodyLimit,
    schema: schemaOf(route, tag),

    validatorCompiler:
      ({ schema }) =>
      (data: unknown) => {
        try {
          return { value: schema === binary ? data : parseOrRefuse(schema as z.ZodType, data) };
        } catch (error) {
          return { error: error as Error };
        }
      },
    // Parsing drops whatever the schema does not name, so a wide row cannot leak a column.
    serializerCompiler:
      ({ schema }) =>
      (data: unknown) =>
        JSON.stringify((schema as z.ZodType).parse(data)),

    async onRequest(request) {
      request.setDecorator('admission', await admit(ctx, endpoint, request));
      if (Number(request.headers['content-length']) > bodyLimit) throw tooLarge(bodyLimit);
    },

    async handler(request, reply) {
      const result = await respond(ctx, {
        params: request.params,
        query: request.query,
        body: route.body === binary ? readUpload(request, bodyLimit) : request.body,
        ...request.getDecorator<Admission>('admission'),
      } as never);

      reply.header('cache-control', 'no-store');
      if (!route.response) return reply.code(204).send();
      if (route.response !== binary) return result;
      const { contentType, content, headers = {} } = result as FileReply;
      return reply.type(contentType).headers(headers).send(content);
    },
  });
}
