import { ApiError, countOf, SECOND_MS } from '@lamppost/core';
import { inArray, lt, sql } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database, Queryable } from '../db/database';
import { rateLimits } from '../db/schema';

/** A fixed window in real time, shared by all server processes. Refused calls are charged too. */
export interface Limit {
  name: string;
  points: number;
  windowMs: number;
  /** Followed by when to try again. */
  refusal: string;
}

export interface Limits {
  /** Throws `rateLimited` past the limit. Call it outside any transaction. */
  charge: (limit: Limit, subject: string, points?: number) => Promise<void>;
  /** Gives back what was charged for something that then did not happen. */
  refund: (limit: Limit, subject: string, points?: number) => Promise<void>;
  /** Removes every row about these subjects. */
  forget: (db: Queryable, subjects: string[]) => Promise<void>;
  removeExpired: () => Promise<void>;
}

function describeWait(seconds: number): string {
  if (seconds < 60) return countOf(seconds, 'second');
  if (seconds < 5400) return countOf(Math.ceil(seconds / 60), 'minute');
  return countOf(Math.ceil(seconds / 3600), 'hour');
}

export function createLimits(database: Database, hash: (subject: string) => Buffer): Limits {
  const keyOf = (subject: string): string => hash(subject).toString('base64url', 0, 18);

  const limiterOf = (limit: Limit): RateLimiterPostgres =>
    new RateLimiterPostgres({
      storeClient: database.$client,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limit.name,
      points: limit.points,
      duration: limit.windowMs / SECOND_MS,
    });

  return {
    async charge(limit, subject, points = 1) {
      try {
        await limiterOf(limit).consume(keyOf(subject), points);
      } catch (refusal) {
        if (!(refusal instanceof RateLimiterRes)) throw refusal;
        const retryAfterS = Math.max(1, Math.ceil(refusal.msBeforeNext / SECOND_MS));
        const message = `${limit.refusal} Try again in ${describeWait(retryAfterS)}.`;
        throw new ApiError('rateLimited', message, { retryAfterS });
      }
    },

    async refund(limit, subject, points = 1) {
      await limiterOf(limit).reward(keyOf(subject), points);
    },

    async forget(db, subjects) {
      const subjectKey = sql`split_part(${rateLimits.key}, ':', -1)`;
      await db.delete(rateLimits).where(inArray(subjectKey, subjects.map(keyOf)));
    },

    async removeExpired() {
      await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
    },
  };
}
