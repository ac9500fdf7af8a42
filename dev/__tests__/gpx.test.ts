import { expect, test } from 'vitest';
import { readGpx } from '../gpx';

const point = (second) =>
  `<trkpt lat="47.14" lon="9.5${second}"><ele>455.5</ele><time>2027-01-04T07:00:0${second}Z</time></trkpt>`;
const CLEAN = `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1"><trk><name>Run</name>
<trkseg>${point(1)}${point(2)}</trkseg>
<trkseg>${point(5)}</trkseg></trk></gpx>`;
const at = (second) => ({
  lat: 47.14,
  lon: Number(`9.5${second}`),
  altM: 455.5,
  t: Date.UTC(2027, 0, 4, 7, 0, second),
});

test.each([
  ['as it is', CLEAN],
  ['saved by Windows', `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`],
  ['with padded values', `\n${CLEAN.replace(/>([\d.:TZ-]+)</g, '>\n  $1\n<')}`],
  ['with a prefix', CLEAN.replace(/<(\/?)(?=\w)/g, '<$1g:').replace('xmlns', 'xmlns:g')],
  ['without a namespace', CLEAN.replace(/xmlns="[^"]+"/, '')],
  ['with a zone offset', CLEAN.replace(/T07(:\d\d:\d\d)Z/g, 'T08$1.000+01:00')],
  ['without a zone', CLEAN.replaceAll('Z<', '<')],
  ['with a bare ampersand', CLEAN.replace('Run', 'Run & walk')],
  ['as two tracks', CLEAN.replace('</trkseg>\n', '</trkseg><trkseg/></trk><trk>')],
  ['out of order', CLEAN.replace(point(1) + point(2), point(2) + point(1))],
])('a file reads the same %s', (_, text) => {
  expect(readGpx(text)).toEqual([[at(1), at(2)], [at(5)]]);
});

test.each(['', '<ele/>'])('an elevation of "%s" is unknown, not 0', (element) => {
  expect(readGpx(CLEAN.replace('<ele>455.5</ele>', element))[0][0].altM).toBeNull();
});

test.each([
  ['isn’t whole XML', ''],
  ['isn’t whole XML', CLEAN.slice(0, CLEAN.indexOf(point(2)))],
  ['no <gpx> element', '<TrainingCenterDatabase/>'],
  ['no recorded track', '<gpx><rte><rtept lat="1" lon="2"/></rte></gpx>'],
  ['line 3 has the latitude "47,14"', CLEAN.replace('47.14', '47,14')],
  ['line 4 has the longitude "189.55"', CLEAN.replace('9.55', '189.55')],
  ['line 3 has no time', CLEAN.replace(/<time>.*?<\/time>/, '')],
  ['has the time "2027-02-30T07:00:01Z"', CLEAN.replace('01-04', '02-30')],
  ['has the time "01/04/2027T07:00:01Z"', CLEAN.replace('2027-01-04', '01/04/2027')],
])('a bad file is refused with "%s"', (message, text) => {
  expect(() => readGpx(text)).toThrow(message);
});
