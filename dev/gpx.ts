import { DOMParser, type Document, type Element } from '@xmldom/xmldom';
import { parseISO } from 'date-fns/parseISO';
import type { Waypoint } from './waypoints';

const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;
const DATE_TIME = /^(\d{4}-\d\d-\d\d[T ]\d\d:\d\d:\d\d(?:[.,]\d+)?) ?(Z|[+-]\d\d(?::?\d\d)?)?$/;

const within = (parent: Document | Element, name: string): Element[] => [
  ...parent.getElementsByTagNameNS('*', name),
];

function readPoint(point: Element): Waypoint {
  const textOf = (name: string): string =>
    (point.getAttribute(name) ?? within(point, name)[0]?.textContent ?? '').trim();

  function refuse(what: string, text: string, example: string): never {
    const problem = text === '' ? `has no ${what}` : `has the ${what} "${text.slice(0, 40)}"`;
    throw new Error(
      `The track point on line ${point.lineNumber ?? 1} ${problem}. It needs one like ${example}.`,
    );
  }

  function number(name: string, what: string, limit: number): number {
    const text = textOf(name);
    return DECIMAL.test(text) && Math.abs(Number(text)) <= limit
      ? Number(text)
      : refuse(what, text, '47.14');
  }

  function time(): number {
    const text = textOf('time');
    // In GPX, a time without a zone is in UTC.
    const [, local = '', zone = 'Z'] = DATE_TIME.exec(text.toUpperCase()) ?? [];
    const t = parseISO(local + zone).getTime();
    return Number.isNaN(t) ? refuse('time', text, '2027-01-04T07:00:00Z') : t;
  }

  return {
    lat: number('lat', 'latitude', 90),
    lon: number('lon', 'longitude', 180),
    altM: textOf('ele') === '' ? null : number('ele', 'elevation', 100_000),
    t: time(),
  };
}

function parseXml(text: string): Document {
  try {
    // Slips that leave the points readable, such as a bare "&" in a name, pass. The rest throws.
    return new DOMParser({ onError: () => undefined }).parseFromString(text.trim(), 'text/xml');
  } catch (cause) {
    throw new Error(`It isn’t whole XML in UTF-8: ${(cause as Error).message}.`, { cause });
  }
}

/** A recorded run's segments in order of time, none of them empty. Between two, it was paused. */
export function readGpx(text: string): Waypoint[][] {
  const [gpx] = within(parseXml(text), 'gpx');
  if (!gpx) throw new Error('It isn’t a GPX file: it has no <gpx> element.');

  const segments = within(gpx, 'trkseg')
    .map((segment) => within(segment, 'trkpt').map(readPoint))
    .filter((points) => points.length > 0)
    .map((points) => points.sort((a, b) => a.t - b.t));
  if (segments.length === 0) throw new Error('It holds no recorded track: it has no <trkpt>.');
  return segments.sort(([a], [b]) => (a?.t ?? 0) - (b?.t ?? 0));
}
