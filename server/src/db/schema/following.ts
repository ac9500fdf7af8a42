import { index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { userRef } from './accounts';
import { instant } from './columns';

export const follows = pgTable(
  'follows',
  {
    followerId: userRef(),
    followeeId: userRef(),
    /** A block fills both of a pair's rows with `barred`, which leaves a racing follow no room. */
    state: text({ enum: ['requested', 'following', 'barred'] }).notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.followerId, table.followeeId] }),
    index().on(table.followeeId, table.state, table.createdAt, table.followerId),
    // Without it, the planner reads a pair's state by walking all of the followee's followers.
    index().on(table.followerId, table.followeeId, table.state),
  ],
);

/** Counts the follows whose two runners are both present. */
export const followCounts = pgTable('follow_counts', {
  userId: userRef().primaryKey(),
  followerCount: integer().notNull(),
  followingCount: integer().notNull(),
});

/** The follows and requests that a runner has made in the day that began with the first of them. */
export const followQuotas = pgTable('follow_quotas', {
  userId: userRef().primaryKey(),
  used: integer().notNull(),
  resetsAt: instant().notNull(),
});

export const blocks = pgTable(
  'blocks',
  { blockerId: userRef(), blockedId: userRef(), createdAt: instant().notNull() },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId, table.blockerId),
  ],
);

export const mutes = pgTable(
  'mutes',
  { muterId: userRef(), mutedId: userRef(), createdAt: instant().notNull() },
  (table) => [primaryKey({ columns: [table.muterId, table.mutedId] }), index().on(table.mutedId)],
);
