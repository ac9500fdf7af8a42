import { createHash } from 'node:crypto';
import { feedApi, SECOND_MS, type RunView } from '@lamppost/core';
import type { RunnerClient } from '../server/client';
import type { DevServer } from '../server/devServer';
import { cheerOn, commentOn } from '../testing/reactions';
import type { Cast } from './cast';

const PAGES_READ = 3;
const CHEER_CHANCE = 0.6;
const COMMENT_CHANCE = 0.12;
const LONG_RUN_M = 9000;
const QUICK_PACE_S_PER_KM = 300;

type Exchange = [comment: string, reply?: string];

const ON_ANY_RUN: Exchange[] = [
  ['Nice loop! Mind if I join you next time?', 'Any time. Thursday at the lamp?'],
  ['Was that you in the yellow jacket? I waved!', 'It was! Sorry, I was miles away.'],
  ['You make it look easy 👏'],
  ['Good on you for getting out there.', 'The first kilometer was the hardest.'],
  ['Leave some kilometers for the rest of us 😄'],
  ['I’m stealing this route.', 'Do! It’s even better the other way around.'],
  ['Coffee after the next one?', 'Deal ☕'],
  ['That’s how you climb the board.'],
];
const ON_LONG_RUN: Exchange[] = [
  ['That’s a proper long one. How are the legs?', 'Ask me on the stairs tomorrow.'],
  ['Sounds like someone has a race coming up.'],
];
const ON_QUICK_RUN: Exchange[] = [
  ['What a pace! 🔥', 'I had a bus to catch.'],
  ['I could keep up with that. On my bike.'],
];

/** The clock cannot go back, so this spreads what was just said over the hours after each run. */
const backdating = (since: number): string => `
  update comments set created_at = earlier.at from (
    select c.id, r.ended_at + least(c.created_at - r.ended_at, '5 hours')
      * cume_dist() over (partition by r.id order by c.created_at) * 0.9 as at
    from comments c join runs r on r.id = c.run_id
    where r.started_at >= to_timestamp(${since / SECOND_MS})
  ) earlier where earlier.id = comments.id;
  update notifications n set created_at = c.created_at from comments c where c.id = n.comment_id;
  update notifications n set created_at = r.ended_at + least(n.created_at - r.ended_at, '5 hours') * random()
  from runs r where r.id = n.run_id and n.kind = 'cheer'
    and r.started_at >= to_timestamp(${since / SECOND_MS})`;

/** A number from 0 to 1 that is the same in every demo. */
function luckOf(...subject: (string | number)[]): number {
  return createHash('sha256').update(subject.join()).digest().readUInt32BE() / 2 ** 32;
}

/** What might be said about a run, in an order of that run's own. */
function exchangesOn(run: RunView): Exchange[] {
  const luck = ([comment]: Exchange): number => luckOf(comment, run.distanceM);
  return [
    ...ON_ANY_RUN,
    ...(run.distanceM >= LONG_RUN_M ? ON_LONG_RUN : []),
    ...((run.avgPaceSPerKm ?? Infinity) < QUICK_PACE_S_PER_KM ? ON_QUICK_RUN : []),
  ].sort((one, other) => luck(one) - luck(other));
}

/** Each runner reads what is new in their feed, cheers most of it, and says something now and then. */
export async function seedReactions(
  server: DevServer,
  cast: Partial<Cast>,
  since = 0,
): Promise<void> {
  const runners = Object.values(cast);
  const unsaid = new Map<string, Exchange[]>();

  async function converse(reader: RunnerClient, run: RunView): Promise<void> {
    const [exchange, ...rest] = unsaid.get(run.id) ?? exchangesOn(run);
    unsaid.set(run.id, rest);
    const [comment, reply] = exchange ?? [];
    if (comment) await commentOn(reader, run, comment);
    const owner = runners.find(({ id }) => id === run.runner.id);
    if (reply && owner) await commentOn(owner, run, reply);
  }

  async function readFeed(reader: RunnerClient, pages: number, cursor?: string): Promise<void> {
    const { items, nextCursor } = await reader.call(feedApi.feed, { query: { cursor } });
    const fresh = items.filter(({ startedAt }) => startedAt >= since);
    for (const run of fresh.filter(({ runner }) => runner.id !== reader.id)) {
      const luck = luckOf(reader.name, run.runner.displayName, run.distanceM);
      if (luck < CHEER_CHANCE) await cheerOn(reader, run);
      if (luck < COMMENT_CHANCE) await converse(reader, run);
    }
    if (nextCursor && pages > 1 && fresh.length > 0) await readFeed(reader, pages - 1, nextCursor);
  }

  await Promise.all(runners.map((reader) => readFeed(reader, PAGES_READ)));
  await server.ctx.db.$client.query(backdating(since));
}
