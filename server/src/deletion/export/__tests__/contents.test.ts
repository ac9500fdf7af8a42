import { gunzipSync } from 'node:zlib';
import { followingApi, HOUR_MS, mediaApi, runsApi, SECOND_MS } from '@lamppost/core';
import { addIdentifier } from '@lamppost/dev/testing/contacts';
import { follow } from '@lamppost/dev/testing/following';
import { report } from '@lamppost/dev/testing/moderation';
import { cheerOn, commentOn } from '@lamppost/dev/testing/reactions';
import { foundStation, freshSite } from '@lamppost/dev/testing/stations';
import { startTestServer } from '@lamppost/dev/testing/testServer';
import { saveRun, steadyTrack } from '@lamppost/dev/testing/tracks';
import { gpx } from '@tmcw/togeojson';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';
import { TABLE_RULES } from '../../rules/tables';
import { SECTIONS } from '../sections';
import { exportOf } from './support';

const server = await startTestServer();
afterAll(server.stop);

async function exportedRun(track, title = 'Morning run') {
  const mia = await server.signUp('Mia Kaiser');
  const run = await saveRun(server, mia, { track, title });
  const zip = await exportOf(server, mia);
  const [path] = zip.under('runs/');
  const parser = new DOMParser({ onError: onWarningStopParsing });
  const [feature] = gpx(parser.parseFromString(zip.text(path), 'text/xml')).features;
  return { run, zip, path, ...feature };
}

test('an independent parser reads a run’s whole route, pause, heart rate and cadence', async () => {
  const start = server.clock.now() - HOUR_MS;
  const at = (seconds) => start + seconds * SECOND_MS;
  const seconds = Array.from({ length: 601 }, (_, second) => second);
  const track = {
    ...steadyTrack(start),
    pauses: [{ from: at(200), to: at(300) }],
    heartRate: seconds.slice(0, 401).map((s) => ({ t: at(s), bpm: s <= 200 ? 150 : 120 })),
    steps: seconds.map((s) => ({ t: at(s), total: s * 3 })),
  };
  const { geometry, properties, zip } = await exportedRun(track);

  const [before, after] = geometry.coordinates;
  const { times, heart, cads } = properties.coordinateProperties;
  const near = ({ lon, lat }) => [expect.closeTo(lon, 6), expect.closeTo(lat, 6), 455];
  expect(geometry.coordinates.map((segment) => segment.length)).toEqual([41, 61]);
  expect([before[0], after.at(-1)]).toEqual([near(track.fixes[0]), near(track.fixes.at(-1))]);
  expect([times[0].at(-1), times[1][0]].map(Date.parse)).toEqual([at(200), at(300)]);
  expect([heart[0].at(-1), heart[1][0], heart[1].at(-1)]).toEqual([150, 120, null]);
  expect(new Set(cads.flat().slice(1))).toEqual(new Set([90]));

  const recording = JSON.parse(gunzipSync(zip.files[zip.under('recordings/')[0]]));
  expect(recording.fixes).toHaveLength(track.fixes.length);
});

test('an automatic pause starts a new segment too, and unknown altitude is left out', async () => {
  const steady = steadyTrack(server.clock.now() - HOUR_MS);
  const later = (fix, seconds) => ({ ...fix, t: fix.t + seconds * SECOND_MS });
  const fixes = [
    ...steady.fixes.slice(0, 60),
    ...Array.from({ length: 12 }, (_, index) => later(steady.fixes[60], index * 5)),
    ...steady.fixes.slice(60).map((fix) => later(fix, 60)),
  ].map((fix) => ({ ...fix, altM: null }));
  const { geometry } = await exportedRun({ ...steady, fixes, endedAt: fixes.at(-1).t });
  expect(geometry.coordinates).toHaveLength(2);
  expect(geometry.coordinates[0][0]).toHaveLength(2);
});

test('runs of very different lengths each come out whole', async () => {
  const mia = await server.signUp('Mia Kaiser');
  const from = { lat: 46, lon: 8 };
  for (const distanceM of [1000, 200_000, 2000]) await saveRun(server, mia, { from, distanceM });
  const zip = await exportOf(server, mia);
  const texts = zip.under('runs/').map(zip.text);
  expect(texts.map((text) => text.split('<trkpt ').length - 1)).toEqual([121, 12_001, 61]);
  expect(
    texts.filter((text) => text.startsWith('<?xml') && text.endsWith('</gpx>\n')),
  ).toHaveLength(3);
});

test('a title stays text, in the file and in its name', async () => {
  const title = '../../Zoë </name><x a="&amp;"> ]]> 🏃‍♀️ مرحبا';
  const track = steadyTrack(Date.parse('2026-03-04T10:00Z'));
  const { properties, path, run, zip } = await exportedRun(track, title);
  expect([properties.name, zip.json('runs.json')[0].title]).toEqual([title, title]);
  expect(path).toMatch(new RegExp(`^runs/2026-03-04-Zoë-name-[^/.]*${run.id.slice(-8)}\\.gpx$`));
});

test('it holds the runner’s own data, and nothing private of anyone else’s', async () => {
  const names = ['Mia Kaiser', 'Jon Beck', 'Secret Blocker', 'Eva Wolf'];
  const [mia, jon, blocker, eva] = await Promise.all(names.map((name) => server.signUp(name)));
  const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } });
  const avatar = await mia.call(mediaApi.upload, {
    query: { kind: 'avatar' },
    body: await picture.png().toBuffer(),
  });
  await addIdentifier(server, mia, '+12025550141');
  await addIdentifier(server, jon, '+12025550142');
  const station = await foundStation(mia, 'Städtle Corner', freshSite());
  const own = await saveRun(server, mia, { from: station });
  const open = await saveRun(server, jon, { title: 'Along the Rhine' });
  const withdrawn = await saveRun(server, jon);
  for (const other of [jon, blocker]) {
    await follow(other, mia);
    await follow(mia, other);
    await commentOn(other, own, `From ${other.name}`);
  }
  await cheerOn(mia, open);
  await commentOn(mia, withdrawn, 'Nice one');
  await report(mia, 'run', open, 'On a bike');
  await report(jon, 'runner', mia, 'Secret complaint');
  await jon.call(runsApi.edit, {
    params: { id: withdrawn.id },
    body: { title: 'Secret title', visibility: 'private' },
  });
  await jon.call(followingApi.mute, { params: { id: mia.id } });
  await blocker.call(followingApi.block, { params: { id: mia.id } });
  await mia.call(followingApi.block, { params: { id: eva.id } });

  const { json, files, everything } = await exportOf(server, mia);
  expect(json('account.json')).toMatchObject({ displayName: mia.name, email: mia.email });
  expect(
    json('found-by.json')
      .map(({ value }) => value)
      .sort(),
  ).toEqual(['+12025550141', mia.email]);
  expect(json('runs.json')).toMatchObject([
    { id: own.id, distanceM: own.distanceM, station: station.name, splits: own.splits },
  ]);
  expect(json('stations.json')).toMatchObject([{ name: station.name }]);
  expect(json('cheers.json')).toMatchObject([{ run: open.title, runner: jon.name }]);
  expect(json('comments-written.json')).toMatchObject([
    { text: 'Nice one', run: null, runner: null },
  ]);
  expect(json('comments-received.json')).toMatchObject([{ text: 'From Jon Beck' }]);
  expect(json('following.json')).toMatchObject([{ runner: jon.name, state: 'following' }]);
  expect(json('followers.json')).toMatchObject([{ runner: jon.name }]);
  expect(json('blocked.json')).toMatchObject([{ runner: eva.name }]);
  expect(json('muted.json')).toEqual([]);
  expect(json('inbox.json')).toMatchObject([{ kind: 'comment' }, { kind: 'follow' }]);
  expect(json('reports.json')).toMatchObject([{ about: 'run', reason: 'On a bike' }]);
  const served = await mia.send(mediaApi.avatar, { params: avatar });
  expect(Buffer.from(files[`media/avatar/${avatar.id}.jpg`])).toEqual(served.rawPayload);

  const [{ seed }] = await server.query('select mask_seed as seed from users where id = $1', [
    mia.id,
  ]);
  for (const secret of ['Secret', jon.email, '5550142', blocker.id, seed]) {
    expect(everything).not.toContain(secret);
  }
});

test('a list that takes several fetches is one whole JSON array', async () => {
  const mia = await server.signUp('Mia Kaiser');
  await server.query(
    `with fans as (
       insert into users (display_name, created_at)
       select 'Fan ' || n, now() from generate_series(1, 400) n returning id
     ) insert into follows (follower_id, followee_id, state, created_at)
       select id, $1, 'following', now() from fans`,
    [mia.id],
  );
  const followers = (await exportOf(server, mia)).json('followers.json');
  expect(new Set(followers.map(({ runner }) => runner)).size).toBe(400);
});

test('every section that a table declares has a file', () => {
  const withoutFile = Object.entries(TABLE_RULES).filter(
    ([, rule]) => typeof rule.export === 'string' && SECTIONS[rule.export].length === 0,
  );
  expect(withoutFile).toEqual([]);
});
