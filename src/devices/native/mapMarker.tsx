import type { LatLon } from '@lamppost/core';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Marker, type LatLng } from 'react-native-maps';
import type { MapMarker } from '../map';

/** Android anchors a marker at its foot unless told otherwise. Apple's map centers it. */
const CENTER = { x: 0.5, y: 0.5 };

/** Android takes a new snapshot after a layout only, so not for a new color or a loaded photo. */
const SNAPSHOT_DELAYS_MS = [0, 1000, 5000];

export const toLatLng = ({ lat, lon }: LatLon): LatLng => ({ latitude: lat, longitude: lon });

export function PhoneMarker({ marker, zIndex }: { marker: MapMarker; zIndex: number }): ReactNode {
  const { position, label, size, content, onPress, onDragEnd } = marker;
  const view = useRef<ComponentRef<typeof Marker>>(null);
  // A dropped marker stays where it fell if its coordinate is unchanged, so each drop makes a new one.
  const [dropCount, setDropCount] = useState(0);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const timers = SNAPSHOT_DELAYS_MS.map((delay) =>
      setTimeout(() => view.current?.redraw(), delay),
    );
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [content]);

  return (
    <Marker
      key={dropCount}
      ref={view}
      coordinate={toLatLng(position)}
      anchor={CENTER}
      zIndex={zIndex}
      accessibilityLabel={label}
      accessibilityRole={onPress ? 'button' : 'image'}
      onPress={() => onPress?.()}
      draggable={onDragEnd !== undefined}
      onDragEnd={({ nativeEvent: { coordinate } }) => {
        onDragEnd?.({ lat: coordinate.latitude, lon: coordinate.longitude });
        setDropCount(dropCount + 1);
      }}
    >
      <View collapsable={false} style={size}>
        {content}
      </View>
    </Marker>
  );
}
