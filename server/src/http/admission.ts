import { ApiError, MINUTE_MS } from '@lamppost/core';
import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';
import { authenticate } from '../accounts/authenticate';
import type { Context } from '../platform/context';
import type { Endpoint, Viewer } from '../platform/feature';
import type { Limit } from '../platform/limits';

const general = { windowMs: MINUTE_MS, refusal: 'That was a lot of requests at once.' };
const PER_ACCOUNT: Limit = { ...general, name: 'account', points: 1200 };
const PER_CALLER: Limit = { ...general, name: 'caller', points: 6000 };

/** One IPv6 customer holds a whole /64, so that counts as one address. */
function callerOf({ ip: given }: { ip: string | undefined }): string {
  if (given === undefined) throw new ApiError('invalid', 'The connection was closed.');
  // Some proxies add the port, which would give each connection limits of its own.
  const ip = given.replace(/^(?:([\d.]+)|\[(.+)\]):\d+$/, '$1$2');
  if (!ip.includes(':') || !ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

export interface Admission {
  viewer: Viewer | null;
  caller: string;
}

/** Checks the token and the general rate limit, before any of the body is read. */
export async function admit(
  ctx: Context,
  { route, metered }: Endpoint,
  request: FastifyRequest,
): Promise<Admission> {
  // A socket forgets its address when the caller hangs up.
  const caller = callerOf(request);
  if (route.access === 'public') {
    if (metered) await ctx.limits.charge(PER_CALLER, caller);
    return { viewer: null, caller };
  }
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  const viewer = await authenticate(ctx, token, route.access);
  if (metered) await ctx.limits.charge(PER_ACCOUNT, viewer.id);
  return { viewer, caller };
}
