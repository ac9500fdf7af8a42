import {
  dataExportApi,
  identifiersApi,
  mediaApi,
  movedBy,
  type LatLon,
  type RunDetail,
  type StationDetail,
  type TargetType,
  type Visibility,
} from '@lamppost/core';
import type { RunnerClient } from '../server/client';
import { plainPicture, storeCardPicture } from './cards';
import { follow } from './following';
import { cheerOn, commentOn } from './reactions';
import type { Site } from './site';
import { foundStation, freshSite } from './stations';
import { saveRun } from './tracks';

const DOOR_TO_STATION_M = 80;

/** Anything that a request can name by its id. */
export interface Thing {
  id: string;
  /** Set if it can be reported. */
  type?: TargetType;
  /** Its name, title or words. */
  text?: string;
}

export interface Scene {
  /** Approves their followers, and has one of everything. */
  subject: RunnerClient;
  /** Open to all. The two follow each other, and the subject has commented on the friend's run. */
  friend: RunnerClient;
  /** Where the subject's runs start, pass halfway, and end. */
  door: LatLon;
  station: StationDetail;
  picture: Buffer;
  things: Record<string, Thing>;
}

const asThing = ({ id, title }: RunDetail): Thing => ({ id, type: 'run', text: title });

/** The world in which every route is tried, by each kind of viewer and with bad input. */
export async function setScene(site: Pick<Site, 'clock' | 'signUp'>): Promise<Scene> {
  const subject = await site.signUp('Sabine Subject', { followPolicy: 'approved' });
  const friend = await site.signUp('Friend');
  await subject.call(identifiersApi.setAudience, { body: { audience: 'anyone' } });
  await follow(subject, friend);
  await follow(friend, subject);

  const station = await foundStation(subject, 'Old Bridge', freshSite());
  const door = movedBy(station, DOOR_TO_STATION_M, 0);
  const run = async (visibility: Visibility): Promise<Thing> => {
    const plan = { from: door, distanceM: 5000, laps: 2, visibility, title: `Laps, ${visibility}` };
    return asThing(await saveRun(site, subject, plan));
  };
  const comment = async (on: Thing, text: string): Promise<Thing> => ({
    id: (await commentOn(subject, on, text)).id,
    type: 'comment',
    text,
  });

  const runs = {
    publicRun: await run('public'),
    followersRun: await run('followers'),
    privateRun: await run('private'),
    friendsRun: asThing(await saveRun(site, friend, { from: freshSite() })),
  };
  await cheerOn(subject, runs.friendsRun);
  const picture = await plainPicture();
  const things: Scene['things'] = {
    ...runs,
    subject: { id: subject.id, type: 'runner', text: subject.name },
    friend: { id: friend.id, type: 'runner' },
    station: { id: station.id, type: 'station' },
    comment: await comment(runs.friendsRun, 'Said in the open'),
    followersComment: await comment(runs.followersRun, 'Said to followers'),
    privateComment: await comment(runs.privateRun, 'Said to nobody'),
    avatar: await subject.call(mediaApi.upload, { query: { kind: 'avatar' }, body: picture }),
    card: await storeCardPicture(subject, runs.publicRun),
    overlay: await storeCardPicture(subject, runs.publicRun, { kind: 'overlay' }),
    export: await subject.call(dataExportApi.request),
  };
  return { subject, friend, door, station, picture, things };
}
