import type { FollowState, Person, RunnerProfile } from '../api/following';

export type RelationshipAction =
  | 'follow'
  | 'unfollow'
  | 'approve'
  | 'decline'
  | 'removeFollower'
  | 'mute'
  | 'unmute'
  | 'block'
  | 'unblock';

type Known = Person & Partial<RunnerProfile>;

const ifRequested = (state: FollowState, then: FollowState): FollowState =>
  state === 'requested' ? then : state;

function expectedAnswer({ outgoing, approvesFollowers }: Person): FollowState {
  if (outgoing !== 'none') return outgoing;
  return approvesFollowers ? 'requested' : 'following';
}

const EFFECTS: Record<
  RelationshipAction,
  (person: Person, answer?: FollowState) => Partial<Known>
> = {
  follow: (person, answer) => ({ outgoing: answer ?? expectedAnswer(person) }),
  unfollow: () => ({ outgoing: 'none' }),
  approve: ({ incoming }) => ({ incoming: ifRequested(incoming, 'following') }),
  decline: ({ incoming }) => ({ incoming: ifRequested(incoming, 'none') }),
  removeFollower: () => ({ incoming: 'none' }),
  mute: () => ({ muted: true }),
  unmute: () => ({ muted: false }),
  block: () => ({ outgoing: 'none', incoming: 'none' }),
  unblock: () => ({}),
};

const gain = (before: FollowState, after: FollowState): number =>
  Number(after === 'following') - Number(before === 'following');

/**
 * A person or a profile once the viewer has acted on them. `answer` is the server's, to a follow.
 * Applying it to data that shows the action already changes nothing.
 */
export function afterAction(
  person: Known,
  action: RelationshipAction,
  answer?: FollowState,
): Known {
  const after = { ...person, ...EFFECTS[action](person, answer) };
  if (person.followerCount === undefined || person.followingCount === undefined) return after;
  return {
    ...after,
    followerCount: person.followerCount + gain(person.outgoing, after.outgoing),
    followingCount: person.followingCount + gain(person.incoming, after.incoming),
    showsLists: after.outgoing === 'following' || !person.approvesFollowers,
  };
}

/** The viewer's own profile once they have acted on a person. Applied twice, it counts twice. */
export function ownProfileAfter(
  own: RunnerProfile,
  person: Person,
  action: RelationshipAction,
  answer?: FollowState,
): RunnerProfile {
  const after = afterAction(person, action, answer);
  return {
    ...own,
    followerCount: Math.max(0, own.followerCount + gain(person.incoming, after.incoming)),
    followingCount: Math.max(0, own.followingCount + gain(person.outgoing, after.outgoing)),
  };
}
