import { deleteAccount } from '@lamppost/dev/testing/deletion';
import { EVERY_ROUTE, nameOf, sampleInput } from '@lamppost/dev/testing/everyRoute';
import { decideOn } from '@lamppost/dev/testing/moderation';
import { skipToMidweek } from '@lamppost/dev/testing/stations';
import { startTestServer } from '@lamppost/dev/testing/testServer';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { castViewers } from './viewers/cast';
import { marksOf } from './viewers/marks';
import { takeSnapshot } from './viewers/snapshot';
import { TABLE } from './viewers/table';

const [header, ...lines] = TABLE.split('\n')
  .filter(Boolean)
  .map((line) => line.split('|').map((cell) => cell.trim()));
const rows = lines.map((cells) => Object.fromEntries(header.map((name, at) => [name, cells[at]])));

const server = await startTestServer();
afterAll(server.stop);
skipToMidweek(server);
const { scene, viewers } = await castViewers(server);
const restore = await takeSnapshot(server);

const isRead = (row) => row.route.startsWith('GET');

function ask(viewer, row) {
  const route = EVERY_ROUTE.find((candidate) => nameOf(candidate) === row.route);
  if (row.about) expect(scene.things).toHaveProperty(row.about);
  return viewer.send(route, sampleInput(route, scene, scene.things[row.about]));
}

test('the table lists every route that the server registers, and no other', () => {
  const registered = Object.entries(server.app.swagger().paths)
    .filter(([path]) => !path.startsWith('/dev/'))
    .flatMap(([path, methods]) =>
      Object.keys(methods).map(
        (method) => `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
      ),
    );
  expect([...new Set(rows.map(({ route }) => route))].sort()).toEqual(registered.sort());
});

test('the table grants the hidden zone, the private run and the address to their owner alone', () => {
  const others = Object.keys(viewers).filter((kind) => kind !== 'self');
  expect(rows.filter((row) => others.some((kind) => /[ZPE]/.test(row[kind])))).toEqual([]);
});

test.each(rows.map((row) => [row.route, row.about, row]))('%s %s', async (route, about, row) => {
  const got = { route, about };
  for (const [kind, viewer] of Object.entries(viewers)) {
    const answer = await ask(viewer, row);
    got[kind] = `${answer.statusCode} ${marksOf(answer, scene)}`.trim();
    if (!isRead(row) && answer.statusCode < 400) await restore();
  }
  expect(got).toEqual(row);
});

test.each([
  ['suspended', () => decideOn(viewers.moderator, scene.subject, 'hide')],
  ['leaving', () => deleteAccount(server, scene.subject, 'later')],
])('no runner is shown anything of a subject who is %s', async (_, withdraw) => {
  onTestFinished(restore);
  await withdraw();
  const shown = [];
  for (const row of rows.filter((row) => isRead(row) || row.route.startsWith('POST /contacts'))) {
    for (const kind of ['follower', 'requester', 'stranger', 'blocker']) {
      const marks = marksOf(await ask(viewers[kind], row), scene);
      if (marks) shown.push(`${row.route} ${row.about} shows ${marks} to the ${kind}`);
    }
  }
  expect(shown).toEqual([]);
});
