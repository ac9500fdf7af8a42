import type { ColorScheme } from '@lamppost/core';
import { useMemo } from 'react';
import type { MapViewProps } from '@/src/devices/map';
import { useOnline } from '@/src/hooks/useOnline';
import { useServices } from '@/src/hooks/useServices';
import { tileFolder, tileUrl } from '@/src/services/maps/tilePaths';
import { useMapArea } from './useMapArea';

export function useMapTiles(scheme: ColorScheme, isCutOff: boolean): MapViewProps['tiles'] {
  const { serverUrl } = useServices().devices;
  const { data, isError } = useMapArea();
  const edition = data?.edition;
  // Only a map that knows it is offline fills a gap by enlarging a coarser tile.
  const offline = !useOnline() || isCutOff;

  return useMemo(() => {
    if (edition === undefined) return isError ? null : undefined;
    const folder = tileFolder({ edition, scheme });
    return { url: tileUrl(serverUrl, folder), folder, offline };
  }, [edition, isError, offline, scheme, serverUrl]);
}
