import { decodeTrack, timelineOf, type TimelinePoint, type Track } from '@lamppost/core';

const OPENING = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Lamppost" xmlns="http://www.topografix.com/GPX/1/1" xmlns:gpxtpx="http://www.garmin.com/xmlschemas/TrackPointExtension/v1">`;

/** XML has no way at all to write the last two, which a title may hold. */
const asText = (typed: string): string =>
  typed
    .replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`)
    .replace(/[\uFFFE\uFFFF]/g, '\uFFFD');

const element = (name: string, content: string | number | null | undefined): string =>
  (content ?? '') === '' ? '' : `<${name}>${content}</${name}>`;

const time = (at: number): string => element('time', new Date(at).toISOString());

function trackPoint({ t, lat, lon, altM, bpm, cadenceSpm }: TimelinePoint): string {
  // Garmin's cadence counts one foot, and readers double it for a run.
  const strides = cadenceSpm && Math.round(cadenceSpm / 2);
  const readings = element('gpxtpx:hr', bpm) + element('gpxtpx:cad', strides);
  const extensions = element('extensions', element('gpxtpx:TrackPointExtension', readings));
  const place = `lat="${lat.toFixed(7)}" lon="${(lon === 180 ? -180 : lon).toFixed(7)}"`;
  return `<trkpt ${place}>${element('ele', altM?.toFixed(2))}${time(t)}${extensions}</trkpt>`;
}

function* linesOf(title: string, track: Track): Iterable<string> {
  const name = element('name', asText(title));
  yield OPENING;
  yield element('metadata', name + time(track.startedAt));
  yield `<trk>${name}<type>running</type>`;
  for (const points of timelineOf(track)) {
    yield '<trkseg>';
    for (const point of points) yield trackPoint(point);
    yield '</trkseg>';
  }
  yield '</trk>\n</gpx>';
}

interface GpxOrder {
  title: string;
  track: Uint8Array;
  /** The previous answer's memory. A new buffer for each run would pile up between collections. */
  room: ArrayBufferLike;
}

/** Answers in `room`, or in a larger one if it must. */
export function storedRunAsGpx({ title, track, room }: GpxOrder): Uint8Array {
  let bytes: Buffer = Buffer.from(room);
  let length = 0;
  for (const line of linesOf(title, decodeTrack(Buffer.from(track).toString('base64')))) {
    const needed = length + Buffer.byteLength(line) + 1;
    if (needed > bytes.length) {
      const larger = Buffer.from(new SharedArrayBuffer(2 * needed));
      bytes.copy(larger);
      bytes = larger;
    }
    length += bytes.write(`${line}\n`, length);
  }
  return bytes.subarray(0, length);
}
