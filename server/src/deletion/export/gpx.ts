import { decodeTrack, timelineOf, type TimelinePoint } from '@lamppost/core';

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

export function storedRunAsGpx(run: { title: string; track: Uint8Array }): string {
  const track = decodeTrack(Buffer.from(run.track).toString('base64'));
  const name = element('name', asText(run.title));
  return [
    OPENING,
    element('metadata', name + time(track.startedAt)),
    `<trk>${name}<type>running</type>`,
    ...timelineOf(track).map((points) =>
      element('trkseg', `\n${points.map(trackPoint).join('\n')}\n`),
    ),
    '</trk>',
    '</gpx>\n',
  ].join('\n');
}
