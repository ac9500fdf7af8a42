import type { ColorScheme, LatLon } from '@lamppost/core';
import type { ComponentType, ReactNode } from 'react';

export interface MapMarker {
  id: string;
  position: LatLon;
  /** Read out by screen readers. */
  label: string;
  /** Android draws a marker as a snapshot, so its size is fixed. Its center lies on the position. */
  size: { width: number; height: number };
  content: ReactNode;
  onPress?: () => void;
  /** Makes the marker draggable. Afterwards it goes to whatever `position` then is. */
  onDragEnd?: (position: LatLon) => void;
}

export type MapCamera = { center: LatLon; radiusM: number } | { fit: LatLon[] };

export interface MapTiles {
  /** A tile's address is this, followed by `/{z}/{x}/{y}`. */
  url: string;
  /** Likewise for its path in the `TileStore`, which the view reads first and adds to. */
  folder: string;
  /** Shows only what the store holds. */
  offline: boolean;
}

export interface MapViewProps {
  /** The map moves whenever this is a new object, and is otherwise left to the runner. */
  camera: MapCamera;
  scheme: ColorScheme;
  markers?: MapMarker[];
  /** A route, as segments. */
  lines?: LatLon[][];
  interactive?: boolean;
  /** How much of the map's foot something else covers. */
  bottomInset?: number;
  /** Undefined while the server is being asked, and null if it could not say. */
  tiles?: MapTiles | null;
}

export interface StoredTile {
  path: string;
  bytes: number;
  usedAt: number;
  /** The file's last eight bytes, which tell a whole picture from anything else. */
  ending: Uint8Array;
}

export interface TileStore {
  list: () => Promise<StoredTile[]>;
  /** Rejects unless the server answers 2xx. */
  download: (url: string, path: string, signal: AbortSignal) => Promise<void>;
  remove: (path: string) => Promise<void>;
  clear: () => Promise<void>;
}

export interface MapDevice {
  View: ComponentType<MapViewProps>;
  tileStore: TileStore;
}
