import { DrizzleQueryError } from 'drizzle-orm';

/** PostgreSQL's codes for a lost connection, a lack of resources, a shutdown and a closed database. */
const SERVER_CODES = /^(08|53|57P|55000)/;
const NETWORK_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EPIPE', 'ETIMEDOUT'];
const CONNECTING_CALLS = ['connect', 'getaddrinfo'];
/** pg gives its own errors no code. */
const DRIVER_MESSAGES = /^Connection terminated|is not queryable$|when trying to connect$/;

/** Whether a query failed for want of a database, so that the same one may work a moment later. */
export function isDatabaseOutage(thrown: unknown): boolean {
  const error = thrown instanceof DrizzleQueryError ? thrown.cause : thrown;
  if (!(error instanceof Error)) return false;
  const { code = '', syscall = '', message }: NodeJS.ErrnoException = error;
  return (
    SERVER_CODES.test(code) ||
    NETWORK_CODES.includes(code) ||
    CONNECTING_CALLS.includes(syscall) ||
    DRIVER_MESSAGES.test(message)
  );
}
