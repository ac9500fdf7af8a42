import { randomUUID } from 'node:crypto';
import { toPositionParam, type AnyInput, type Route } from '@lamppost/core';
import { features } from '@lamppost/server/features';
import { hashesOf } from './contacts';
import type { Scene, Thing } from './scene';
import { steadyTrack, uploadOf } from './tracks';

export const nameOf = ({ method, path }: Route): string => `${method} ${path}`;

/** What the server registers, and what the OpenAPI file is made from. */
export const EVERY_ROUTE = Object.values(features).flatMap(({ endpoints }) =>
  endpoints.map(({ route }) => route),
);

const ELSEWHERE = { lat: -27.47, lon: 153.02 };
const UPLOAD = uploadOf(steadyTrack(Date.UTC(2026, 0, 1), { from: ELSEWHERE }));

function samples(
  { subject, station, picture }: Scene,
  { id, type }: Thing,
): Record<string, AnyInput> {
  const { email } = subject;
  const code = '000000';
  const near = toPositionParam(station);
  const hashes = { body: { hashes: hashesOf([email]) } };
  const card = { kind: 'card', id: randomUUID(), runId: id };
  const params = { kind: 'email' };
  return {
    'POST /auth/email': { body: { email } },
    'POST /auth/code': { body: { email, code } },
    'POST /auth/link': { body: { linkToken: 'guessed' } },
    'POST /auth/apple': { body: { identityToken: 'guessed', authorizationCode: 'guessed' } },
    'POST /auth/apple/notifications': { body: { payload: 'guessed' } },
    'POST /auth/console/email': { body: { email } },
    'POST /auth/console/code': { body: { email, code } },
    'PATCH /me': {
      body: { displayName: 'Renamed', autoPause: false, followPolicy: 'anyone', listed: true },
    },
    'POST /media': { query: type === 'run' ? card : { kind: 'avatar' }, body: picture },
    'POST /cards/video': { query: { id }, body: picture },
    'GET /map/tiles/:edition/:scheme/:z/:x/:y': {
      params: { edition: 'any', scheme: 'light', z: 14, x: 1, y: 1 },
    },
    'GET /stations': { query: { near } },
    'GET /stations/preview': { query: { at: near } },
    'POST /stations': { body: { ...ELSEWHERE, name: 'New Farm' } },
    'PATCH /stations/:id': { body: { name: 'Renamed' } },
    'POST /runs': { body: { ...UPLOAD, id } },
    'PATCH /runs/:id': { body: { title: 'Renamed', visibility: 'public' } },
    'GET /runners/:id/weeks': { query: { timezone: 'Europe/Vaduz' } },
    'PUT /me/privacy-zone': { body: { trimM: 300 } },
    'POST /follows': { body: { runnerId: id } },
    'GET /runners': { query: { name: subject.name } },
    'POST /me/identifiers/:kind/code': { params, body: { value: email } },
    'PUT /me/identifiers/:kind': { params, body: { value: email, code, audience: 'anyone' } },
    'PATCH /me/identifiers': { body: { audience: 'anyone' } },
    'DELETE /me/identifiers/:kind': { params },
    'POST /contacts/match': hashes,
    'POST /contacts/refresh': hashes,
    'PUT /me/inbox/read': { body: { through: 0 } },
    'PUT /me/inbox/switches/:kind': { params: { kind: 'cheer' }, body: { on: false } },
    'POST /runs/:id/comments': { body: { id: randomUUID(), text: 'Well done' } },
    'POST /reports': { body: { type: type ?? 'run', id, reason: 'Spam' } },
    'GET /moderation/cases': { query: { state: 'open' } },
    'POST /moderation/cases/:id/decision': { body: { decision: 'hide' } },
    'POST /moderation/deletions/:id/now': { body: { reason: 'runnerAsked' } },
    'POST /me/deletion': { body: { when: 'now', proof: { by: 'code', code } } },
    'POST /deletions/code': { body: { email } },
    'POST /deletions': { body: { email, code, when: 'now' } },
  };
}

/** A well-formed request about the thing. Its codes and tokens are guesses, and prove nothing. */
export function sampleInput(
  route: Route,
  scene: Scene,
  about: Thing = { id: randomUUID() },
): AnyInput {
  return { params: { id: about.id }, ...samples(scene, about)[nameOf(route)] };
}
