import { followingApi } from '@lamppost/core';
import { updateUser } from '../../../accounts/account';
import { transaction } from '../../../db/database';
import { recountFollowsAround } from '../counts';

export { follow, tapFollow } from '../../../../../dev/testing/following';
export { startTestServer } from '../../../../../dev/testing/testServer';

/** Calls one of the routes that take a runner's id. */
export const act = (viewer, action, { id }) =>
  viewer.call(followingApi[action], { params: { id } });

export async function wholeList(viewer, list, owner = viewer) {
  const items = [];
  let cursor;
  do {
    const page = await viewer.call(followingApi[list], {
      params: { id: owner.id },
      query: { cursor },
    });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return items;
}

export const namesIn = async (viewer, list, owner = viewer) =>
  (await wholeList(viewer, list, owner)).map(({ displayName }) => displayName);

export const setSuspended = ({ ctx }, { id }, isSuspended) =>
  transaction(ctx.db, async (tx) => {
    await updateUser(tx, id, { suspendedAt: isSuspended ? ctx.clock.now() : null });
    await recountFollowsAround(tx, id);
  });
