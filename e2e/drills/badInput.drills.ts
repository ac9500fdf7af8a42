import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { binary, errorBodySchema, runsApi } from '@lamppost/core';
import { EVERY_ROUTE, nameOf, sampleInput } from '../../dev/testing/everyRoute';
import { setScene } from '../../dev/testing/scene';
import { nested, requestOf, spoil } from './faults/badInput';
import { startPair } from './faults/pair';

const HEAP_CAP = { NODE_OPTIONS: '--max-old-space-size=256' };
const MEMORY_CAP_MB = 1024;

/** With the id of a real thing, the rest of a request gets past the look-up. */
const THING_BY_PATH = {
  '/runs/': 'publicRun',
  '/stations/': 'station',
  '/runners/': 'friend',
  '/cards/video': 'overlay',
  '/reports': 'friendsRun',
};

const NOT_FOR_STRANGERS = [
  'followersRun',
  'privateRun',
  'followersComment',
  'privateComment',
  'export',
  'card',
  'overlay',
];

const memoryMbOf = ({ pid }) => Number(execFileSync('ps', ['-o', 'rss=', '-p', pid])) / 1024;

async function send(server, { token }, { method, url, type, body }) {
  const headers = { authorization: `Bearer ${token}`, ...(body && { 'content-type': type }) };
  const response = await fetch(server.url + url, {
    method,
    headers,
    body,
    duplex: 'half',
    redirect: 'manual',
  });
  return { status: response.status, text: await response.text() };
}

/** A 401 or a 429 would mean that the route never looked at the request. */
const isRefusal = ({ status, text }) =>
  [400, 403, 404, 409, 413, 415].includes(status) &&
  errorBodySchema.safeParse(JSON.parse(text)).success;

async function ownersView(scene) {
  const reads = EVERY_ROUTE.filter(({ method, path }) => method === 'GET' && path.includes(':id'));
  const answers = reads.flatMap((route) =>
    NOT_FOR_STRANGERS.map((name) =>
      scene.subject.send(route, sampleInput(route, scene, scene.things[name])),
    ),
  );
  return (await Promise.all(answers)).map(({ body }) => body);
}

export default {
  async [`all ${EVERY_ROUTE.length} routes refuse bad input, in ${MEMORY_CAP_MB} MB`](deployment) {
    const pair = await startPair(deployment, HEAP_CAP);
    const scene = await setScene(pair);
    await pair.query('update users set is_moderator = true');
    const faults = [];

    for (const [index, route] of EVERY_ROUTE.entries()) {
      const server = [pair.one, pair.two][index % 2];
      const [, thing] =
        Object.entries(THING_BY_PATH).find(([path]) => route.path.startsWith(path)) ?? [];
      for (const request of spoil(route, () => sampleInput(route, scene, scene.things[thing]))) {
        const what = `${nameOf(route)} with ${request.flaw}`;
        await pair.query(
          'delete from rate_limits; update sessions set revoked = false where revoked',
        );
        const answer = await send(server, scene.subject, request).catch((error) =>
          assert.fail([...faults, `${what}: ${error.cause}`].join('\n')),
        );
        const isFine = isRefusal(answer) || (request.odd && answer.status < 500);
        if (!isFine) faults.push(`${what}: ${answer.status}`);
      }
      assert(memoryMbOf(server) < MEMORY_CAP_MB, `${nameOf(route)} took too much memory`);
    }
    assert.deepEqual(faults, []);
  },

  async 'the largest deeply nested bodies are refused ten at a time'(deployment) {
    const { one, signUp } = await startPair(deployment, HEAP_CAP);
    const runner = await signUp('Ada');
    for (const route of EVERY_ROUTE.filter(
      ({ maxBodyBytes, body }) => maxBodyBytes && body !== binary,
    )) {
      const request = { ...requestOf(route, {}), body: nested(route.maxBodyBytes) };
      const answers = await Promise.all(
        Array.from({ length: 10 }, () => send(one, runner, request)),
      );
      assert.deepEqual(
        answers.map(({ status }) => status),
        Array(10).fill(413),
      );
      assert(memoryMbOf(one) < MEMORY_CAP_MB, `${nameOf(route)} took too much memory`);
    }
  },

  async 'no route gives a stranger anything for the id of what they may not see'(deployment) {
    const pair = await startPair(deployment);
    const [scene, stranger] = [await setScene(pair), await pair.signUp('Stranger')];
    await pair.jobsDone();
    const before = await ownersView(scene);
    const faults = [];

    for (const route of EVERY_ROUTE) {
      const about = (thing) => requestOf(route, sampleInput(route, scene, thing));
      for (const name of NOT_FOR_STRANGERS) {
        const request = about(scene.things[name]);
        if (!`${request.url} ${request.body}`.includes(scene.things[name].id)) continue;
        // Phones make the ids of runs, so any id that is no run's yet is free.
        if (route === runsApi.save && !name.endsWith('Run')) continue;
        const answer = await send(pair.two, stranger, request);
        // Unfollow and its like answer 204 for any id, so that they tell nobody of a block.
        const isIgnored =
          answer.status === 204 && (await send(pair.two, stranger, about())).status === 204;
        if (!isRefusal(answer) && !isIgnored)
          faults.push(`${nameOf(route)} with ${name}: ${answer.status}`);
      }
    }
    assert.deepEqual(faults, []);
    assert.deepEqual(await ownersView(scene), before);
  },
};
