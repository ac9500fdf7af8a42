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
  if (person.followerCount === undefined) return after;
  const isFollowed = after.outgoing === 'following';
  return {
    ...after,
    followerCount:
      person.followerCount + Number(isFollowed) - Number(person.outgoing === 'following'),
    showsLists: isFollowed || !person.approvesFollowers,
  };
}
