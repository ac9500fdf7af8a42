import type { TableRule } from './rule';

const derived = { omitted: 'Counted from rows that are exported' };
const secret = { omitted: 'Credentials' };
const aboutOthers = { omitted: 'The operator’s log of decisions about other people' };
const bookkeeping = { omitted: 'Bookkeeping that says nothing about the runner' };

const impersonal = (why: string): TableRule => ({ erasure: why, export: bookkeeping });

/**
 * What erasure and the export do with every table. Erasure works from top to bottom, so a table
 * stands above those that it refers to. A test holds all this against PostgreSQL's catalog.
 */
export const TABLE_RULES: Record<string, TableRule> = {
  sessions: {
    erasure: { user_id: 'unlink' },
    keeps: ['token_hash', 'revoked', 'expires_at'],
    export: secret,
  },
  apple_ids: { erasure: { user_id: 'delete' }, export: secret },
  codes: { erasure: { user_id: 'delete' }, export: secret },
  data_exports: {
    erasure: { user_id: 'delete', named: 'rebuild' },
    hasJobs: true,
    export: bookkeeping,
  },

  identifiers: { erasure: { user_id: 'delete' }, export: 'contacts' },
  address_books: {
    erasure: { user_id: 'delete' },
    export: { omitted: 'Keyed tokens of other people’s numbers and addresses' },
  },
  contact_budgets: { erasure: { user_id: 'delete' }, export: bookkeeping },
  contact_dismissals: {
    erasure: { user_id: 'delete', dismissed_id: 'delete' },
    export: 'contacts',
  },

  notifications: {
    erasure: {
      user_id: 'delete',
      actor_id: 'delete',
      run_id: 'followsKey',
      comment_id: 'followsKey',
    },
    export: 'notifications',
  },
  inboxes: { erasure: { user_id: 'delete' }, export: 'notifications' },

  follows: { erasure: { follower_id: 'delete', followee_id: 'delete' }, export: 'following' },
  blocks: { erasure: { blocker_id: 'delete', blocked_id: 'delete' }, export: 'following' },
  mutes: { erasure: { muter_id: 'delete', muted_id: 'delete' }, export: 'following' },
  follow_counts: { erasure: { user_id: 'delete' }, export: derived },
  follow_quotas: { erasure: { user_id: 'delete' }, export: bookkeeping },

  reports: {
    erasure: { reporter_id: 'unlink', case_id: 'followsKey' },
    keeps: ['id', 'status', 'created_at'],
    overwrites: { reason: 'The reason was erased with the reporter’s account.' },
    export: 'reports',
  },
  moderation_actions: {
    erasure: { moderator_id: 'unlink', case_id: 'followsKey' },
    keeps: ['id', 'action', 'target_type', 'created_at'],
    export: aboutOthers,
  },
  deletion_actions: {
    erasure: { moderator_id: 'unlink', deletion_id: 'namesNobody' },
    keeps: ['id', 'action', 'reason', 'created_at'],
    export: aboutOthers,
  },
  moderation_cases: {
    erasure: {
      runner_id: 'delete',
      run_id: 'followsKey',
      comment_id: 'followsKey',
      station_id: 'namesNobody',
    },
    export: { omitted: 'Other people’s reports' },
  },

  cheers: { erasure: { user_id: 'delete', run_id: 'deleteWithRun' }, export: 'cheers' },
  comments: { erasure: { user_id: 'delete', run_id: 'deleteWithRun' }, export: 'comments' },
  deleted_comments: {
    erasure: { user_id: 'delete', run_id: 'deleteWithRun' },
    export: bookkeeping,
  },
  reaction_counts: { erasure: { run_id: 'followsKey' }, export: derived },

  cards: { erasure: { user_id: 'delete', run_id: 'followsKey' }, hasJobs: true, export: 'cards' },
  run_details: { erasure: { run_id: 'followsKey' }, export: 'runs' },
  runs: {
    erasure: { user_id: 'delete', station_id: 'namesNobody' },
    hasJobs: true,
    export: 'runs',
  },
  deleted_runs: { erasure: { user_id: 'delete' }, hasJobs: true, export: bookkeeping },

  leaderboard_entries: {
    erasure: { user_id: 'delete', station_id: 'namesNobody' },
    export: derived,
  },
  station_weeks: { erasure: { station_id: 'namesNobody' }, export: derived },
  stations: {
    erasure: { founder_id: 'unlink' },
    // prettier-ignore
    keeps: ['id', 'name', 'lat', 'lon', 'neighborhood', 'timezone', 'created_at', 'total_distance_m', 'status'],
    export: 'stations',
  },

  // The runner's own row goes last, in the transaction that leaves the receipt.
  deletions: {
    erasure: { user_id: 'followsKey' },
    keeps: ['id', 'requested_at', 'due_at', 'step', 'last_error', 'counts', 'erased_at'],
    export: bookkeeping,
  },
  users: { erasure: { avatar_id: 'namesNobody', mask_seed: 'namesNobody' }, export: 'account' },

  // Its sealed address or token goes when the errand is done or given up.
  deletion_errands: { erasure: { deletion_id: 'namesNobody' }, export: secret },
  fresh_sign_ins: impersonal('Token hashes, which last a quarter of an hour'),
  ledger_position: impersonal('One number'),
  rate_limits: impersonal('Rows under the runner’s id, addresses and number go by `limits.forget`'),
  'pgboss.job': impersonal('Jobs about the runner and their rows go by `jobs.forget`'),
  'pgboss.archive': impersonal('Jobs about the runner and their rows go by `jobs.forget`'),
  'pgboss.queue': impersonal('The kinds of job'),
  'pgboss.schedule': impersonal('Unused'),
  'pgboss.subscription': impersonal('Unused'),
  'pgboss.version': impersonal('The job queue’s own state'),
  'drizzle.__drizzle_migrations': impersonal('The migrations that have run'),
  apple_nonces: impersonal('Random values, given out before anyone is known'),
  contact_ceilings: impersonal('Counts for a network address, which last a day'),
  socket_io_attachments: impersonal(
    'Only for events over 8 kB or with bytes, and ours are neither',
  ),
};
