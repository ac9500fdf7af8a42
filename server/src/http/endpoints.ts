import { binary, errorBodySchema, parseOrRefuse, type Route } from '@lamppost/core';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { z } from 'zod';
import { accountErased, tidyUpIfErased } from '../accounts/erased';
import { isDatabaseOutage } from '../db/outage';
import type { Context } from '../platform/context';
import type { Endpoint, FileReply } from '../platform/feature';
import { admit, type Admission } from './admission';
import { addBodyParser, readUpload } from './bodies';
import { tooLarge } from './errors';

const DEFAULT_MAX_BODY_BYTES = 64_000;

/** A slow write can outlast its runner's erasure. It then fails, and must leave nothing behind. */
async function respond(ctx: Context, endpoint: Endpoint, call: Admission): Promise<unknown> {
  try {
    return await endpoint.respond(ctx, call as never);
  } catch (error) {
    if (!call.viewer || endpoint.route.method === 'GET' || isDatabaseOutage(error)) throw error;
    const isErased = await tidyUpIfErased(ctx, call.viewer.id).catch(() => false);
    throw isErased ? accountErased() : error;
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
  const { route } = endpoint;
  const bodyLimit = route.maxBodyBytes ?? DEFAULT_MAX_BODY_BYTES;

  scope.decorateRequest('admission', null);
  addBodyParser(scope, route);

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
    serializerCompiler({ schema }) {
      const compiled = z.compile(schema as z.ZodType);
      return (data: unknown) => JSON.stringify(compiled.parse(data));
    },

    async onRequest(request) {
      request.setDecorator('admission', await admit(ctx, endpoint, request));
      if (Number(request.headers['content-length']) > bodyLimit) throw tooLarge(bodyLimit);
    },

    async handler(request, reply) {
      const call = {
        params: request.params,
        query: request.query,
        body: route.body === binary ? readUpload(request, bodyLimit) : request.body,
        ...request.getDecorator<Admission>('admission'),
      };
      const result = await respond(ctx, endpoint, call);

      reply.header('cache-control', 'no-store');
      if (!route.response) return reply.code(204).send();
      if (route.response !== binary) return result;
      const { contentType, content, headers = {} } = result as FileReply;
      return reply.type(contentType).headers(headers).send(content);
    },
  });
}
