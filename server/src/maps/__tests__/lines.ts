import { metersBetween, movedBy, pointBetween, type LatLon } from '@lamppost/core';

/** Points along a line, this far apart at most. */
export function sampled(line: LatLon[], stepM: number) {
  return line.slice(1).flatMap((to, at) => {
    const steps = Math.ceil(metersBetween(line[at], to) / stepM);
    return Array.from({ length: steps }, (_, step) => pointBetween(line[at], to, step / steps));
  });
}

/** The line as a phone would record it, drifting up to 8 m each way. */
export const recorded = (line: LatLon[], stepM = 3) =>
  sampled(line, stepM).map((point, at) =>
    movedBy(point, 8 * Math.sin(at / 17), 8 * Math.cos(at / 23)),
  );

/** How much of a line lies within two meters of another. */
export function shareOn(line: LatLon[], truth: LatLon[]) {
  const marks = sampled(truth, 2);
  const points = sampled(line, 10);
  return (
    points.filter((point) => marks.some((mark) => metersBetween(point, mark) < 2)).length /
    points.length
  );
}
