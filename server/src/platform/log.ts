import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';

export type Log = FastifyBaseLogger;

export interface LogStream {
  write: (line: string) => void;
}

// Addresses, then ids, hashes and tokens, then coordinates, then phone numbers.
const PERSONAL = /\S+@\S+|(?=[\w-]*\d)[\w-]{32,}|\d+\.\d{3,}|\d{6,}/g;

/** Libraries quote their input in errors, so only a scrubbed message and the frames are logged. */
export function describeError(thrown: unknown): { type: string; message: string; stack: string } {
  const error = thrown instanceof Error ? thrown : new Error(String(thrown));
  const { name, message } = error instanceof DrizzleQueryError && error.cause ? error.cause : error;
  const frames = (error.stack ?? '').replace(error.message, '').match(/^ +at .*$/gm) ?? [];
  return {
    type: name,
    message: message.slice(0, 500).replace(PERSONAL, '…'),
    stack: frames.join('\n'),
  };
}
