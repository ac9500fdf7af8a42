import { feedApi, followingApi, notificationsApi, runsApi, stationsApi } from '@lamppost/core';

const NOBODY = { id: '00000000-0000-4000-8000-000000000000' };

/** These differ between two playings of one history, which happen at other places and moments. */
const INCIDENTAL =
  /^(lat|lon|timezone|createdAt|renameUntil|sketch|route|routePublic|charts|nextCursor)$/;

async function viewOf(viewer, { runners, stations, runs }) {
  const get = async (route, { id } = NOBODY, query = {}) =>
    (await viewer.send(route, { params: { id }, query })).json();
  const byName = async (...call) =>
    (await get(...call)).items?.sort((a, b) => a.displayName.localeCompare(b.displayName));
  const each = (things, read) => Promise.all(things.map(read));

  return {
    feed: await get(feedApi.feed),
    inbox: await get(notificationsApi.inbox),
    unread: await get(notificationsApi.unread),
    requests: await get(followingApi.requests),
    muted: await get(followingApi.muted),
    blocked: await get(followingApi.blocked),
    suggestions: await byName(followingApi.suggestions),
    runners: await each(runners, async (runner) => ({
      profile: await get(followingApi.profile, runner),
      followers: await byName(followingApi.followers, runner),
      following: await byName(followingApi.following, runner),
      runs: await get(runsApi.ofRunner, runner),
      weeks: await get(runsApi.weeklyTotals, runner, { timezone: 'UTC' }),
    })),
    runs: await each(
      runs.filter((run) => run !== false),
      async (run) => [await get(runsApi.detail, run), await get(feedApi.comments, run)],
    ),
    stations: await each(stations, async (station) => {
      const { items: weeks } = await get(stationsApi.pastWeeks, station);
      return {
        weeks,
        detail: await get(stationsApi.detail, station),
        pins: await get(stationsApi.nearby, station, { near: `${station.lat},${station.lon}` }),
        boards: await each([{}, ...weeks], ({ weekKey }) =>
          get(stationsApi.leaderboard, station, { week: weekKey }),
        ),
      };
    }),
  };
}

/** All that these runners can see of a played history, with each id replaced by its place in it. */
export async function viewsOf(viewers, world) {
  const things = [...world.runners, ...world.stations, ...world.made];
  const labels = new Map(things.map((thing, index) => [thing?.id, `#${index}`]));
  const views = await Promise.all(viewers.map((viewer) => viewOf(viewer, world)));
  return JSON.parse(JSON.stringify(views), (key, value) => {
    if (INCIDENTAL.test(key)) return undefined;
    return /^(id|\w+Id)$/.test(key) ? labels.get(value) : value;
  });
}
