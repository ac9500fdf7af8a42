import type { Readable } from 'node:stream';
import type { Binary, OutputOf, ParsedInputOf, Route } from '@lamppost/core';
import type { Context } from './context';
import type { JobKind } from './jobQueue';
import type { RunnerSocket } from './sockets';

export interface Viewer {
  id: string;
  tokenHash: Buffer;
}

export interface FileReply {
  contentType: string;
  content: Buffer | Readable;
  headers?: Record<string, string>;
}

/** A binary body. It throws `tooLarge` as soon as it passes the route's `maxBodyBytes`. */
export type Upload = AsyncIterable<Buffer>;

export type Call<R extends Route> = ParsedInputOf<R, Upload> & {
  viewer: R['access'] extends 'public' ? null : Viewer;
  /** The network address that limits go by. */
  caller: string;
};

type Reply<R extends Route> = R extends { response: Binary }
  ? FileReply
  : R extends { response: unknown }
    ? OutputOf<R>
    : unknown;

export interface Endpoint {
  route: Route;
  respond: (ctx: Context, call: never) => unknown;
  /** Whether the general rate limit applies. */
  metered: boolean;
}

export function serve<R extends Route>(
  route: R,
  respond: (ctx: Context, call: Call<R>) => Reply<R> | Promise<Reply<R>>,
  { metered = true } = {},
): Endpoint {
  return { route, respond, metered };
}

export interface Job extends JobKind {
  run: (ctx: Context, id: string) => Promise<void>;
}

export interface Feature {
  endpoints: Endpoint[];
  jobs?: Job[];
  /** Acts on deadlines that have passed. Every process calls it at start and then each minute. */
  sweep?: (ctx: Context) => Promise<void>;
  /** Runs after the migrations and before any job or request, in one process at a time. */
  prepare?: (ctx: Context) => Promise<void>;
  onSocket?: (ctx: Context, socket: RunnerSocket) => void;
}
