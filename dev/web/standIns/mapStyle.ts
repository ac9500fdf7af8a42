import { MAX_TILE_ZOOM, MIN_TILE_ZOOM, TILE_POINTS, type LatLon } from '@lamppost/core';
import { addProtocol, AJAXError, type StyleSpecification } from 'maplibre-gl';
import type { MapTiles } from '@/src/devices/map';
import { ROUTE_STROKES } from '@/src/devices/mapDrawing';
import { readTile, tileStore } from './mapTileStore';

const PROTOCOL = 'stored';

// Like the phone's map: from the store if it is there, and otherwise from the server into the store.
addProtocol(PROTOCOL, async ({ url }, { signal }) => {
  const [path = '', source] = url.slice(`${PROTOCOL}://`.length).split('?from=');
  let tile = await readTile(path);
  if (!tile && source) {
    await tileStore.download(source, path, signal).catch(() => undefined);
    tile = await readTile(path);
  }
  // After a 404, MapLibre quietly enlarges a coarser tile.
  if (!tile) throw new AJAXError(404, 'Not stored', url, new Blob());
  return { data: await tile.arrayBuffer() };
});

function templateOf({ url, folder, offline }: MapTiles): string {
  const stored = `${PROTOCOL}://${folder}/{z}/{x}/{y}`;
  return offline ? stored : `${stored}?from=${url}/{z}/{x}/{y}`;
}

export function styleOf(tiles: MapTiles | null, lines: LatLon[][] = []): StyleSpecification {
  const style: StyleSpecification = {
    version: 8,
    transition: { duration: 0 },
    sources: {},
    layers: [],
  };
  if (tiles) {
    const source = templateOf(tiles);
    style.sources[source] = {
      type: 'raster',
      tiles: [source],
      tileSize: TILE_POINTS,
      minzoom: MIN_TILE_ZOOM,
      maxzoom: MAX_TILE_ZOOM,
    };
    style.layers.push({
      id: 'tiles',
      type: 'raster',
      source,
      paint: { 'raster-fade-duration': 0 },
    });
  }
  if (lines.length > 0) {
    const coordinates = lines.map((line) => line.map(({ lat, lon }) => [lon, lat]));
    style.sources.route = { type: 'geojson', data: { type: 'MultiLineString', coordinates } };
    for (const { color, width } of ROUTE_STROKES) {
      style.layers.push({
        id: `route ${color}`,
        type: 'line',
        source: 'route',
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: { 'line-color': color, 'line-width': width },
      });
    }
  }
  return style;
}
