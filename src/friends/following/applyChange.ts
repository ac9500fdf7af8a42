import {
  afterAction,
  ownProfileAfter,
  type FollowState,
  type Person,
  type RelationshipAction,
  type Runner,
  type RunnerProfile,
} from '@lamppost/core';
import { partialMatchKey, replaceEqualDeep, type QueryKey } from '@tanstack/react-query';
import { runnerKeys } from './keys';

export interface Change {
  viewerId: string;
  /** As they showed when they were tapped. */
  runner: Runner | Person;
  action: RelationshipAction;
  answer?: FollowState;
}

const EVERY_LIST: QueryKey = [];

function listThatLosesRunner({ action, viewerId }: Change): QueryKey | null {
  return {
    follow: null,
    unfollow: ['feed'],
    mute: ['feed'],
    approve: null,
    decline: null,
    removeFollower: runnerKeys.followList('followers', viewerId),
    unmute: runnerKeys.shutOut('muted'),
    unblock: runnerKeys.shutOut('blocked'),
    block: EVERY_LIST,
  }[action];
}

const isRecord = (value: unknown): value is Record<string, unknown> =>
  Object.prototype.toString.call(value) === '[object Object]';

/** A query's data as it stands after the change, wherever it holds the runner. Unchanged parts stay the same objects. */
export function applyChange<Data>(queryKey: QueryKey, data: Data, change: Change): Data {
  const list = listThatLosesRunner(change);
  const losesRunner = list !== null && partialMatchKey(queryKey, list);
  const isRunner = (value: unknown): boolean => isRecord(value) && value.id === change.runner.id;
  const isTheirRow = (row: unknown): boolean =>
    isRecord(row) && [row, ...Object.values(row)].some(isRunner);

  function visit(value: unknown): unknown {
    if (Array.isArray(value))
      return value.filter((row) => !(losesRunner && isTheirRow(row))).map(visit);
    if (!isRecord(value)) return value;
    if (isRunner(value) && 'outgoing' in value)
      return afterAction(value as Person, change.action, change.answer);
    return Object.fromEntries(Object.entries(value).map(([name, part]) => [name, visit(part)]));
  }
  return replaceEqualDeep(data, visit(data) as Data);
}

export function applyToOwnProfile(
  own: RunnerProfile,
  { runner, action, answer }: Change,
): RunnerProfile {
  return 'outgoing' in runner ? ownProfileAfter(own, runner, action, answer) : own;
}
