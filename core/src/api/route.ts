import { z } from 'zod';

/**
 * Who may call a route.
 * - `public`: anyone.
 * - `token`: anyone with a token that the server knows, also after its sign-in has ended.
 * - `account`: anyone signed in, also while suspended or leaving.
 * - `member`: neither suspended nor leaving, but perhaps still without a name.
 * - `runner`: a member with a name.
 * - `moderator`: a member with the role.
 */
export type Access = 'public' | 'token' | 'account' | 'member' | 'runner' | 'moderator';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** Without one, the route answers 204. */
  response?: z.ZodType;
  maxBodyBytes?: number;
}

/** Marks a body or a response as a file's bytes instead of JSON. */
export const binary = z.string().meta({ format: 'binary' }).brand('binary');
export type Binary = typeof binary;

export function defineRoute<const R extends Route>(route: R): R {
  return route;
}

type PartOf<R> = keyof R & ('params' | 'query' | 'body');

/** What a caller sends. A binary body travels beside it. */
export type InputOf<R extends Route> = {
  [Part in PartOf<R> as R[Part] extends Binary ? never : Part]: z.input<R[Part]>;
};

/** The input as an argument list, so that a route without one is called without one. */
export type CallArguments<R extends Route, Extra = unknown> = keyof InputOf<R> extends never
  ? [input?: Extra]
  : [input: InputOf<R> & Extra];

/** What the server holds after validation, with `Bytes` in place of a binary body. */
export type ParsedInputOf<R extends Route, Bytes> = {
  [Part in PartOf<R>]: R[Part] extends Binary ? Bytes : z.output<R[Part]>;
};

export type OutputOf<R extends Route> = R extends { response: z.ZodType }
  ? z.output<R['response']>
  : undefined;

export interface AnyInput {
  params?: Record<string, string | number>;
  query?: Record<string, string | number | boolean | undefined>;
  body?: unknown;
}

/** The path and query string of a call. */
export function urlOf(route: Route, { params = {}, query = {} }: AnyInput = {}): string {
  const path = route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `${path}?${pairs.join('&')}` : path;
}
