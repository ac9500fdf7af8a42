import type { LatLon } from '@lamppost/core';
import { useMemo, useState } from 'react';
import type { MapCamera } from '@/src/devices/map';
import { useMapArea } from '@/src/maps/useMapArea';

const VIEW_RADIUS_M = 420;

/** Moves with the search's center. With none, it shows all of the server's map area. */
export function useMapCamera(center: LatLon | null): {
  camera: MapCamera | undefined;
  centerOn: (position: LatLon) => void;
} {
  const bounds = useMapArea().data?.bounds;
  const onCenter = useMemo(() => center && { center, radiusM: VIEW_RADIUS_M }, [center]);
  const onArea = useMemo(
    () =>
      bounds && {
        fit: [
          { lat: bounds.south, lon: bounds.west },
          { lat: bounds.north, lon: bounds.east },
        ],
      },
    [bounds],
  );
  const standard = onCenter ?? onArea;
  const [chosen, setChosen] = useState<{ camera: MapCamera; insteadOf: MapCamera | undefined }>();

  return {
    camera: chosen && chosen.insteadOf === standard ? chosen.camera : standard,
    centerOn: (position) =>
      setChosen({ camera: { center: position, radiusM: VIEW_RADIUS_M }, insteadOf: standard }),
  };
}
