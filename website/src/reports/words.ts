import type { Decision, TargetType } from '@lamppost/core';

export function wordsFor(decision: Decision, type: TargetType): { verb: string; done: string } {
  switch (decision) {
    case 'dismiss':
      return { verb: 'Dismiss', done: `Dismissed the reports on a ${type}` };
    case 'restore':
      return { verb: 'Restore', done: `Restored a ${type}` };
    case 'hide':
      return type === 'runner'
        ? { verb: 'Suspend', done: 'Suspended a runner' }
        : { verb: 'Hide', done: `Hid a ${type}` };
  }
}

export const EFFECT_OF_HIDING: Record<TargetType, string> = {
  station:
    'It leaves the map and takes no check-ins. You can restore it, unless someone founds another nearby.',
  run: 'Only its runner will see it, and it leaves the leaderboard. You can restore it later.',
  comment: 'Nobody will see it in the app. You can restore it later.',
  runner:
    'They vanish for everyone, with their runs and comments, and can only download or delete their data. You can restore them later.',
};
