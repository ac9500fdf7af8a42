import { accountsApi, decodeRoute, runsApi, type RunFigures } from '@lamppost/core';
import { createNodePhone } from '../testing/nodePhone';
import type { TestServer } from '../testing/testServer';
import type { Waypoint } from '../waypoints';

export interface Replayed extends Pick<RunFigures, 'distanceM' | 'movingTimeS' | 'elevGainM'> {
  splitCount: number;
  publicRoute: [lat: number, lon: number][][];
}

function endingAt(instant: number, segments: Waypoint[][]): Waypoint[][] {
  const shiftMs = instant - (segments.at(-1)?.at(-1)?.t ?? instant);
  return segments.map((points) => points.map((point) => ({ ...point, t: point.t + shiftMs })));
}

async function uploadAsNewRunner(server: TestServer, segments: Waypoint[][]): Promise<string> {
  const runner = await server.signUp('Replayed runner');
  const app = await (await createNodePhone(server.url)).launch();
  try {
    await app.session.begin({ token: runner.token, account: await runner.call(accountsApi.me) });
    await app.record(endingAt(server.clock.now(), segments));
    const id = await app.saveRun({ title: 'Replayed run', visibility: 'public' });
    await app.uploads.flush();
    const [left] = app.uploads.pending.getState();
    if (left) throw new Error(`The server didn’t take it. ${left.reason ?? ''}`);
    return id;
  } finally {
    app.kill();
  }
}

/** Records and uploads a public run as the app would, and returns what a stranger is served. */
export async function replay(server: TestServer, segments: Waypoint[][]): Promise<Replayed> {
  const id = await uploadAsNewRunner(server, segments);
  // Snapping to the streets changes the route that is served from then on.
  await server.jobsDone();
  const stranger = await server.signUp('Second runner');
  const run = await stranger.call(runsApi.detail, { params: { id } });
  return {
    distanceM: run.distanceM,
    movingTimeS: run.movingTimeS,
    elevGainM: run.elevGainM,
    splitCount: run.splits.length,
    publicRoute: decodeRoute(run.routePublic).map((line) => line.map(({ lat, lon }) => [lat, lon])),
  };
}
