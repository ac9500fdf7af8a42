export type FollowList = 'followers' | 'following';
export type ShutOutList = 'muted' | 'blocked';

export const runnerKeys = {
  profile: (id: string) => ['runners', 'profile', id],
  followList: (list: FollowList, ownerId: string) => ['runners', list, ownerId],
  shutOut: (list: ShutOutList) => ['runners', list],
  requests: ['runners', 'requests'],
  search: (name: string) => ['runners', 'search', name],
  suggestions: ['runners', 'suggestions'],
};

/** The first words of the keys whose data depends on who follows, mutes and blocks whom. */
export const SOCIAL_TOPICS: unknown[] = [
  'runners',
  'contacts',
  'inbox',
  'feed',
  'runs',
  'comments',
  'stations',
];
