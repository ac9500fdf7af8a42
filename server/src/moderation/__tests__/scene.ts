import { movedBy } from '@lamppost/core';
import { commentOn } from '@lamppost/dev/testing/reactions';
import { foundStation } from '@lamppost/dev/testing/stations';
import { saveRun } from '@lamppost/dev/testing/tracks';

let sites = 0;

/** Mia runs from a station of her own, Jon comments, and Eva looks on. */
export async function setScene(server, { visibility = 'public' } = {}) {
  const [mia, jon, eva] = await Promise.all(
    ['Mia', 'Jon', 'Eva'].map((name) => server.signUp(name)),
  );
  const site = movedBy({ lat: 48, lon: 11 }, 2000 * sites++, 0);
  const station = await foundStation(mia, 'Old Mill', site);
  const run = await saveRun(server, mia, {
    from: site,
    distanceM: 2000,
    visibility,
    title: 'Loop',
  });
  const comment = await commentOn(visibility === 'public' ? jon : mia, run, 'Buy shoes');
  return { mia, jon, eva, site, station, run, comment };
}
