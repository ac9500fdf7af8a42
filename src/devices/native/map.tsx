import { centerOfBounds, MAX_TILE_ZOOM, MIN_TILE_ZOOM, TILE_PIXELS } from '@lamppost/core';
import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Polyline, UrlTile, type Region } from 'react-native-maps';
import type { MapCamera, MapDevice, MapViewProps } from '../map';
import { cameraBounds, ROUTE_STROKES } from '../mapDrawing';
import { PhoneMarker, toLatLng } from './mapMarker';
import { tileDirectory, tileStore } from './mapTileStore';

const MOVE_MS = 300;

function regionOf(camera: MapCamera): Region {
  const bounds = cameraBounds(camera);
  return {
    ...toLatLng(centerOfBounds(bounds)),
    latitudeDelta: bounds.north - bounds.south,
    longitudeDelta: bounds.east - bounds.west,
  };
}

const Route = memo(function Route({ lines = [] }: Pick<MapViewProps, 'lines'>): ReactNode {
  return ROUTE_STROKES.flatMap(({ color, width }, layer) =>
    lines.map((line, index) => (
      <Polyline
        key={`${layer}/${index}`}
        coordinates={line.map(toLatLng)}
        strokeColor={color}
        strokeWidth={width}
        lineCap="round"
        lineJoin="round"
        zIndex={layer}
      />
    )),
  );
});

function PhoneMap({
  camera,
  scheme,
  tiles,
  markers = [],
  lines,
  interactive = true,
  bottomInset = 0,
}: MapViewProps): ReactNode {
  const view = useRef<MapView>(null);
  const abandonedCamera = useRef<MapCamera>(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady && camera !== abandonedCamera.current)
      view.current?.animateToRegion(regionOf(camera), MOVE_MS);
  }, [camera, isReady, bottomInset]);

  return (
    <MapView
      ref={view}
      style={StyleSheet.absoluteFill}
      initialRegion={regionOf(camera)}
      onMapReady={() => setIsReady(true)}
      onPanDrag={() => (abandonedCamera.current = camera)}
      // Only Android can go without a base map. On iOS, the tiles replace it.
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      userInterfaceStyle={scheme}
      mapPadding={isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
      // On Android, this also keeps a scroll view around the map from taking over a pin's drag.
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
    >
      {tiles && (
        <UrlTile
          // Android understands a file:// cache path only when the overlay is created.
          key={tiles.folder}
          urlTemplate={`${tiles.url}/{z}/{x}/{y}`}
          tileCachePath={tileDirectory(tiles.folder).uri.replace(/\/$/, '')}
          offlineMode={tiles.offline}
          tileSize={TILE_PIXELS}
          minimumZ={MIN_TILE_ZOOM}
          maximumNativeZ={MAX_TILE_ZOOM}
          shouldReplaceMapContent
          zIndex={-1}
        />
      )}
      {/* iOS stacks overlays in the order that they were added, so the route follows new tiles. */}
      <Route key={`over ${tiles?.folder ?? 'nothing'}`} lines={lines} />
      {markers.map((marker, index) => (
        <PhoneMarker key={marker.id} marker={marker} zIndex={index} />
      ))}
    </MapView>
  );
}

export const map: MapDevice = { View: PhoneMap, tileStore };
