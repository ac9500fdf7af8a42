import { decodeRoute, metersBetween, pairsOf, PRIVACY_TRIM_M } from '@lamppost/core';
import { nearestApproachM } from '@lamppost/dev/testing/tracks';

/** An encoded route is exact to about a meter. */
const ZONE_M = PRIVACY_TRIM_M.default - 2;

const leavesOf = (value) =>
  value !== null && typeof value === 'object' ? Object.values(value).flatMap(leavesOf) : [value];

/** Goes by no field's name: any text may be a route, and any two numbers in a row a position. */
function showsZone(json, { door, station }) {
  const leaves = leavesOf(json);
  const lines = decodeRoute(leaves.filter((leaf) => typeof leaf === 'string'));
  const positions = pairsOf(leaves.filter((leaf) => typeof leaf === 'number'))
    .flatMap(([one, other]) => [
      { lat: one, lon: other },
      { lat: other, lon: one },
    ])
    // The station's pin is public.
    .filter((position) => metersBetween(position, station) > 0);
  return (
    nearestApproachM(lines, door) < ZONE_M ||
    [...positions, ...lines.flat()].some((position) => metersBetween(position, door) < ZONE_M)
  );
}

/** The table's letters for what an answer shows. A file has none: its status says it all. */
export function marksOf(answer, scene) {
  if (!answer.headers['content-type']?.includes('json')) return '';
  const { subject, things } = scene;
  const shows = ({ id, text }) => answer.body.includes(id) || answer.body.includes(text);
  const shown = {
    S: shows(things.subject),
    E: answer.body.includes(subject.email),
    R: shows(things.publicRun),
    F: shows(things.followersRun),
    P: shows(things.privateRun) || shows(things.privateComment),
    C: shows(things.comment) || shows(things.followersComment),
    Z: showsZone(answer.json(), scene),
  };
  return Object.keys(shown)
    .filter((letter) => shown[letter])
    .join('');
}
