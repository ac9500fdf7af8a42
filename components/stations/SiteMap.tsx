import { movedBy, PIN_REACH_M, type LatLon, type Station } from '@lamppost/core';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { StreetMap } from '@/components/map/StreetMap';
import { BORDER_WIDTH, radius, themedStyles } from '@/src/theme';
import { runnerMarker, siteMarker } from './markers';

const RING_CORNERS = 48;

function ringAround(center: LatLon, radiusM: number): LatLon[] {
  return Array.from({ length: RING_CORNERS + 1 }, (_, corner) => {
    const angle = (2 * Math.PI * corner) / RING_CORNERS;
    return movedBy(center, radiusM * Math.sin(angle), radiusM * Math.cos(angle));
  });
}

interface SiteMapProps {
  runner: LatLon;
  /** Null where no spot within the runner's reach is free. */
  pin: LatLon | null;
  onMovePin: (to: LatLon) => void;
  inTheWay: Station | null;
}

export function SiteMap({ runner, pin, onMovePin, inTheWay }: SiteMapProps): ReactNode {
  const styles = useStyles();
  const framed = pin ? null : inTheWay;
  const view = useMemo(
    () =>
      framed
        ? {
            camera: {
              fit: [runner, framed].flatMap((place) => ringAround(place, 2 * PIN_REACH_M)),
            },
          }
        : {
            camera: { center: runner, radiusM: 1.6 * PIN_REACH_M },
            lines: [ringAround(runner, PIN_REACH_M)],
          },
    [runner, framed],
  );
  const markers = [
    inTheWay && siteMarker(inTheWay, inTheWay.name),
    runnerMarker(runner),
    pin && { ...siteMarker(pin, 'Your station’s pin'), onDragEnd: onMovePin },
  ];

  return (
    <View style={styles.frame}>
      <StreetMap {...view} markers={markers.filter((marker) => marker !== null)} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    flexGrow: 1,
    minHeight: 180,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
  },
}));
