import type { IntroducedPerson, Person } from '@lamppost/core';
import { sql, type SQL } from 'drizzle-orm';
import { agreesToListing, followeesOf, personJson, type RunnerId } from '../../visibility';

export type IntroducedRow = { person: Person } & Pick<IntroducedPerson, 'followedBy'>;

/**
 * Selects `users` as an `IntroducedRow`. "Followed by" tells only what the viewer could read in
 * the following lists of the runners whom they follow, and names no one who keeps out of lists.
 */
export function introducedColumns(viewer: RunnerId, person = personJson(viewer)): SQL {
  // "is true" keeps the test a subplan, which hashes the viewer's follows once for all rows.
  return sql`${person} as person, (
    select json_build_object('name', min(via.display_name), 'others', count(*) - 1)
    from follows theirs join users via on via.id = theirs.follower_id
    where ${agreesToListing()}
      and theirs.followee_id = users.id and theirs.state = 'following'
      and (theirs.follower_id in (${followeesOf(viewer)})) is true
      and via.present and ${agreesToListing('via')}
    having count(*) > 0
  ) as "followedBy"`;
}

export function flattened<Row extends { person: Person }>({
  person,
  ...rest
}: Row): Person & Omit<Row, 'person'> {
  return Object.assign({}, person, rest);
}
