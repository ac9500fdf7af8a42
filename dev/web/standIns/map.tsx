import 'maplibre-gl/dist/maplibre-gl.css';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '@lamppost/core';
import { LngLatBounds, Map as MapLibre } from 'maplibre-gl';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { MapCamera, MapDevice, MapViewProps } from '@/src/devices/map';
import { cameraBounds } from '@/src/devices/mapDrawing';
import { PreviewMarker } from './mapMarker';
import { styleOf } from './mapStyle';
import { tileStore } from './mapTileStore';

/** Screenshots wait until no element has this attribute. */
const DRAWING = 'data-drawing';
const NUDGE_MS = 250;

function openMap(container: HTMLElement, interactive: boolean): MapLibre {
  const map = new MapLibre({
    container,
    interactive,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    fadeDuration: 0,
    validateStyle: false,
    minZoom: MIN_TILE_ZOOM,
    maxZoom: MAX_TILE_ZOOM,
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  container.toggleAttribute(DRAWING, true);
  for (const change of ['dataloading', 'movestart'])
    map.on(change, () => container.toggleAttribute(DRAWING, true));
  map.on('idle', () => container.toggleAttribute(DRAWING, false));

  // MapLibre draws no last frame, and so never gets idle, when the last tile turns out to be missing.
  const nudges = setInterval(() => {
    if (container.hasAttribute(DRAWING)) map.triggerRepaint();
  }, NUDGE_MS);
  map.on('remove', () => clearInterval(nudges));
  return map;
}

function show(map: MapLibre, camera: MapCamera, bottomInset: number): void {
  const { west, south, east, north } = cameraBounds(camera);
  const bounds = new LngLatBounds([west, south, east, north]);
  const padding = { bottom: bottomInset };
  const zoom = map.cameraForBounds(bounds, { padding })?.zoom ?? MIN_TILE_ZOOM;
  // Just above a whole zoom, tiles are enlarged and blur.
  map.fitBounds(bounds, { animate: false, padding, maxZoom: Math.round(zoom) });
}

/** Holds the camera's view through changes of size, until the runner moves the map. */
function useCamera(map: MapLibre | null, camera: MapCamera, bottomInset: number): void {
  const abandoned = useRef<MapCamera>(null);

  useEffect(() => {
    if (!map) return;
    const fit = (): void => {
      if (camera === abandoned.current || map.getContainer().clientHeight <= bottomInset) return;
      show(map, camera, bottomInset);
    };
    const subscriptions = [
      map.on('resize', fit),
      map.on('movestart', ({ originalEvent }) => {
        if (originalEvent) abandoned.current = camera;
      }),
    ];
    fit();
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [map, camera, bottomInset]);
}

function PreviewMap({
  camera,
  tiles,
  markers = [],
  lines,
  interactive = true,
  bottomInset = 0,
}: MapViewProps): ReactNode {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre | null>(null);

  useEffect(() => {
    if (!container.current) return;
    const opened = openMap(container.current, interactive);
    setMap(opened);
    return () => opened.remove();
  }, [interactive]);

  useCamera(map, camera, bottomInset);

  useEffect(() => {
    // There is no style to compare with until the first has loaded.
    if (tiles !== undefined)
      map?.setStyle(styleOf(tiles, lines), { diff: Boolean(map.getStyle()) });
  }, [map, tiles, lines]);

  return (
    <div ref={container} style={{ position: 'absolute', inset: 0, isolation: 'isolate' }}>
      {map &&
        markers.map((marker, index) => (
          <PreviewMarker key={marker.id} map={map} marker={marker} zIndex={index} />
        ))}
    </div>
  );
}

export const map: MapDevice = { View: PreviewMap, tileStore };
