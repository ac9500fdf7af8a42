import { createReadStream } from 'node:fs';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import swagger from '@fastify/swagger';
import { notFound, MINUTE_MS } from '@lamppost/core';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import type { Config } from '../platform/config';
import type { Context } from '../platform/context';
import type { Feature } from '../platform/feature';
import { describeError, type LogStream } from '../platform/log';
import { packagePath } from '../platform/packagePath';
import { addEndpoint } from './endpoints';
import { answerError } from './errors';

const WEBSITE = packagePath('../website/out');

export function createApp(config: Config, logStream: LogStream): FastifyInstance {
  const app = Fastify({
    logger: {
      level: config.LOG_LEVEL,
      stream: logStream,
      serializers: { err: describeError, req: ({ method }) => ({ method }) },
    },
    // Fastify's own lines hold the URL and the caller's address. Ours name the route alone.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.TRUSTED_PROXIES.length > 0 && config.TRUSTED_PROXIES,
    requestTimeout: 15 * MINUTE_MS,
    frameworkErrors: answerError,
  });
  app.addHook('onResponse', ({ method, routeOptions, log }, reply, done) => {
    log.info(
      {
        method,
        route: routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
      },
      'request',
    );
    done();
  });
  app.setErrorHandler(answerError);
  app.setNotFoundHandler((request, reply) => {
    const isBrowser = request.headers.accept?.includes('text/html');
    if (isBrowser)
      reply
        .code(404)
        .type('text/html')
        .send(createReadStream(`${WEBSITE}/404.html`));
    else answerError(notFound('page'), request, reply);
  });
  return app;
}

export function addRoutes(
  app: FastifyInstance,
  ctx: Context,
  features: Record<string, Feature>,
): void {
  app.register(helmet, {
    contentSecurityPolicy: {
      // A static Next.js export starts from inline scripts.
      directives: { scriptSrc: ["'self'", "'unsafe-inline'"], upgradeInsecureRequests: null },
    },
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Lamppost', version: '1.0.0' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
  app.register(staticFiles, { root: WEBSITE, redirect: true });

  for (const [name, { endpoints }] of Object.entries(features)) {
    for (const endpoint of endpoints) {
      app.register((scope, _options, done) => {
        addEndpoint(scope, ctx, endpoint, name);
        done();
      });
    }
  }
}
