import { gzipSync } from 'node:zlib';
import { binary, urlOf } from '@lamppost/core';

const NIL_ID = '00000000-0000-0000-0000-000000000000';
const JSON_VALUES = [null, true, 7, 'text', [], { a: {} }];
const ODD_NUMBERS = [-1, 0.5, 2 ** 31, 2 ** 53 - 1, 253_402_300_799_999, 1e308, 5e-324];
const ODD_TEXTS = ['', ' ', "'%_\\", '<b>😀\u202E', 'constructor', NIL_ID, 'é'.repeat(2000)];
const FORGED_CURSORS = [
  [2 ** 31 - 1],
  [253_402_300_799_999, NIL_ID],
  [0, '\0'],
  ['0000-W99'],
  {},
].map((place) => Buffer.from(JSON.stringify(place)).toString('base64url'));

const typeOf = (value) => Object.prototype.toString.call(value);
export const nested = (bytes) => '['.repeat(bytes / 2) + ']'.repeat(bytes / 2);
const crowded = (bytes) => `[${'{},'.repeat(bytes / 3 - 2)}{}]`;

function* spoiltFields(route, newSample) {
  for (const part of ['params', 'query', 'body']) {
    for (const [field, schema] of Object.entries(route[part]?.shape ?? {})) {
      const good = newSample()[part]?.[field];
      const withValue = (value, odd = false) => {
        const sample = newSample();
        const input = { ...sample, [part]: { ...sample[part], [field]: value } };
        const flaw = `${field} = ${JSON.stringify(value)?.slice(0, 40)}`;
        return { ...requestOf(route, input), flaw, odd };
      };

      yield withValue(`${good}\0x`);
      if (part !== 'params' && !schema.safeParse(undefined).success) yield withValue(undefined);
      for (const value of [...ODD_NUMBERS, ...ODD_TEXTS]) yield withValue(value, true);
      if (field === 'cursor') for (const cursor of FORGED_CURSORS) yield withValue(cursor, true);
      if (part === 'query') {
        const request = withValue(good ?? 'one');
        yield { ...request, url: `${request.url}&${field}=two`, flaw: `${field} twice` };
      }
      if (part === 'body') {
        for (const value of JSON_VALUES) yield withValue(value, typeOf(value) === typeOf(good));
        yield withValue(`${good}\ud800`);
      }
      if (field === 'track') {
        for (const text of [nested(6e6), crowded(4.5e6), nested(23e6), ' '.repeat(2e8)]) {
          yield withValue(gzipSync(text, { level: 1 }).toString('base64'));
        }
      }
    }
  }
}

function* spoiltBodies(route, sample) {
  const good = requestOf(route, sample);
  const limit = route.maxBodyBytes ?? 64_000;
  const bytes = route.body === binary ? 64_000 : limit;
  const bodies = {
    'no body': undefined,
    'a null body': 'null',
    'a list for a body': '[]',
    'broken JSON': '{"a":',
    'a prototype': '{"__proto__":{"isModerator":true}}',
    'no UTF-8': Buffer.from([0xff, 0xfe, 0]),
    'a deeply nested body': nested(bytes),
    'a crowded body': crowded(bytes),
    'a huge body': Buffer.alloc(limit + 1, ' '),
    'a huge body of unstated length': new Blob([Buffer.alloc(limit + 1, ' ')]).stream(),
  };
  for (const [flaw, body] of Object.entries(bodies))
    yield { ...good, body, flaw, odd: !route.body };
  yield { ...good, body: '<a/>', type: 'application/xml', flaw: 'XML' };
}

export function requestOf(route, input) {
  const isFile = route.body === binary;
  return {
    method: route.method,
    url: urlOf(route, input),
    type: isFile ? 'application/octet-stream' : 'application/json',
    body: isFile ? input.body : JSON.stringify(input.body),
  };
}

/**
 * Requests with one `flaw` each. One that is only `odd` may be served, and the rest must be refused.
 * Each starts from a new sample, since a route may answer a repeated id without reading on.
 */
export function* spoil(route, newSample) {
  yield* spoiltFields(route, newSample);
  if (route.method !== 'GET') yield* spoiltBodies(route, newSample());
}
