import { mapsApi, type TileAddress } from '@lamppost/core';

// A tile's path in the phone's store is also the end of its address on the server.
const TILES_ROUTE = mapsApi.tile.path.replace(/:.*/, '');

export function tileFolder({ edition, scheme }: Pick<TileAddress, 'edition' | 'scheme'>): string {
  return `${edition}/${scheme}`;
}

export function tilePath(tile: TileAddress): string {
  return `${tileFolder(tile)}/${tile.z}/${tile.x}/${tile.y}`;
}

export function tileUrl(serverUrl: string, path: string): string {
  return serverUrl + TILES_ROUTE + path;
}
