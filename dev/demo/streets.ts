import { movedBy, type LatLon } from '@lamppost/core';

export function streetLoop(start: LatLon, distanceM: number, seed: number): Promise<LatLon[]> {
  const radiusM = distanceM / (2 * Math.PI);
  const points = Array.from({ length: 200 }, (_, step) => {
    const angle = seed + ((step + 1) / 200) * 2 * Math.PI;
    return movedBy(
      start,
      radiusM * (Math.cos(angle) - Math.cos(seed)),
      radiusM * (Math.sin(angle) - Math.sin(seed)),
    );
  });
  return Promise.resolve([start, ...points]);
}
