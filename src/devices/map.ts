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
}

export interface MapDevice {
  View: ComponentType<MapViewProps>;
}
