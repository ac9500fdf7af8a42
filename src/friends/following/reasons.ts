import { countOf, inSentence, type Person, type Suggestion } from '@lamppost/core';

/** Why the viewer may know this runner, with the most telling reason first. */
export function reasonsToKnow({
  followedBy,
  stationName,
  incoming,
}: Person & Partial<Suggestion>): string[] {
  const others = followedBy?.others ? ` and ${countOf(followedBy.others, 'other')}` : '';
  return [
    ...(followedBy ? [`Followed by ${inSentence(followedBy.name)}${others}`] : []),
    ...(stationName ? [`Runs at ${inSentence(stationName)}`] : []),
    ...(incoming === 'following' ? ['Follows you'] : []),
  ];
}
