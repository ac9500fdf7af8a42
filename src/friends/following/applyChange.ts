import {
  afterAction,
  type FollowState,
  type Person,
  type RelationshipAction,
} from '@lamppost/core';
import { partialMatchKey, replaceEqualDeep, type QueryKey } from '@tanstack/react-query';
import { runnerKeys } from './keys';

export interface Change {
  viewerId: string;
  runnerId: string;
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
  const isRunner = (value: unknown): boolean => isRecord(value) && value.id === change.runnerId;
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
