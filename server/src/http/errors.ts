import { ApiError } from '@lamppost/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseOutage } from '../db/outage';

const STORAGE_FAULTS = ['EACCES', 'EPERM', 'EROFS', 'ENOSPC', 'EDQUOT', 'ENOTDIR'];

export function tooLarge(maxBytes: number): ApiError {
  const size =
    maxBytes >= 1e6 ? `${Math.round(maxBytes / 1e6)} MB` : `${Math.round(maxBytes / 1e3)} kB`;
  return new ApiError('tooLarge', `This is too large to send. The limit is ${size}.`);
}

type Thrown = Error & { statusCode?: number; code?: string };

function toApiError(error: Thrown, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500, code = '' } = error;
  if (statusCode === 413) return tooLarge(request.routeOptions.bodyLimit);
  if (statusCode === 415) return new ApiError('unsupported', 'This request must be sent as JSON.');
  if (statusCode < 500 || error === request.raw.errored)
    return new ApiError('invalid', `This request can’t be read: ${error.message}.`);
  if (isDatabaseOutage(error)) {
    return new ApiError(
      'unavailable',
      'Lamppost is unavailable right now. Please try again in a moment.',
    );
  }
  if (STORAGE_FAULTS.includes(code)) {
    return new ApiError('unavailable', 'We can’t store files right now. Please try again later.');
  }
  return new ApiError('internal', 'Something went wrong on our side. Please try again.');
}

export function answerError(thrown: Thrown, request: FastifyRequest, reply: FastifyReply): void {
  const error = toApiError(thrown, request);
  if (error.status >= 500 && error !== thrown) {
    request.log.error({ err: thrown, route: request.routeOptions.url }, 'request failed');
  }
  if (error.details.retryAfterS) reply.header('retry-after', error.details.retryAfterS);
  reply.code(error.status).type('application/json').send(JSON.stringify(error.toBody()));
}
