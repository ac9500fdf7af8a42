import { DAY_MS, deletionApi, HOUR_MS, moderationApi, operationsApi } from '@lamppost/core';
import { deleteAccount } from '@lamppost/dev/testing/deletion';
import { follow } from '@lamppost/dev/testing/following';
import { appointModerator } from '@lamppost/dev/testing/moderation';
import { startTestServer } from '@lamppost/dev/testing/testServer';
import { afterAll, expect, test, vi } from 'vitest';

const server = await startTestServer({ world: { logStream: { write() {} } } });
afterAll(server.stop);
const moderator = await appointModerator(server);

const list = async (route) => (await moderator.call(route, { query: {} })).items;
const health = () => server.signedOut.call(operationsApi.health);

test('a waiting deletion is processed for a listed reason, and its receipt identifies nobody', async () => {
  const [mia, noah] = [await server.signUp('Mia'), await server.signUp('Noah')];
  await follow(noah, mia);
  const { dueAt } = await deleteAccount(server, mia, 'later');
  await server.jobsDone();
  const [waiting] = await list(deletionApi.queue);
  expect(waiting).toMatchObject({ displayName: 'Mia', state: 'waiting', progress: 0, dueAt });
  expect(server.inbox.lastTo(mia.email).text).toContain(waiting.reference);

  const send = async (client, route, reason) =>
    (await client.send(route, { params: { id: waiting.id }, body: reason && { reason } }))
      .statusCode;
  expect(await send(noah, deletionApi.processNow, 'safety')).toBe(404);
  expect(await send(moderator, deletionApi.retry)).toBe(409);
  expect(await send(moderator, deletionApi.processNow, 'Mia wrote to us')).toBe(400);
  expect(await send(moderator, deletionApi.processNow, 'safety')).toBe(204);
  await server.jobsDone();
  expect(await send(moderator, deletionApi.processNow, 'safety')).toBe(404);

  expect(await list(deletionApi.queue)).toEqual([]);
  expect(await list(moderationApi.log)).toMatchObject([
    {
      moderatorEmail: moderator.email,
      action: 'processNow',
      targetText: `${waiting.reference}: Someone’s safety is at risk`,
    },
  ]);
  const receipts = await list(deletionApi.receipts);
  expect(receipts).toMatchObject([{ reason: 'safety', counts: { goes: { followers: 1 } } }]);
  expect(JSON.stringify(receipts)).not.toMatch(new RegExp(`Mia|@|${mia.id}|${moderator.id}`));
});

test('a failing erasure comes first, turns overdue in the health route, and can be retried', async () => {
  await server.query(`
    create function refuse() returns trigger language plpgsql as $$ begin raise 'No room for %', old.user_id; end $$;
    create trigger refuse before delete on follow_counts for each row execute function refuse()`);
  await deleteAccount(server, await server.signUp('Patient'), 'later');
  await deleteAccount(server, await server.signUp('Stuck'), 'now');
  await server.jobsDone();

  const [failed, patient] = await list(deletionApi.queue);
  expect(patient.state).toBe('waiting');
  expect(failed).toMatchObject({ state: 'failed', displayName: null, lastError: 'No room for …' });
  expect(failed.progress).toBeGreaterThan(0.2);
  expect(await health()).toEqual({ status: 'ok', overdueDeletions: 0 });

  await server.skip(HOUR_MS);
  expect((await list(deletionApi.queue)).map(({ overdue }) => overdue)).toEqual([true, false]);
  expect(await health()).toEqual({ status: 'attention', overdueDeletions: 1 });

  await server.query('drop function refuse cascade');
  await moderator.call(deletionApi.retry, { params: failed });
  await server.jobsDone();
  expect(await list(deletionApi.queue)).toEqual([patient]);
  await server.skip(14 * DAY_MS);
  expect(await health()).toEqual({ status: 'ok', overdueDeletions: 0 });
  expect(await list(deletionApi.receipts)).toHaveLength(3);
});

test('the health route answers 503 for as long as the database does not', async () => {
  const outage = vi.spyOn(server.ctx.db.$client, 'query').mockRejectedValue(new Error('Gone'));
  const { statusCode } = await server.signedOut.send(operationsApi.health);
  outage.mockRestore();
  expect([statusCode, (await health()).status]).toEqual([503, 'ok']);
});
