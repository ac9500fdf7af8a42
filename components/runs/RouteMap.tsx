import type { RouteSegments } from '@lamppost/core';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { StreetMap } from '@/components/map/StreetMap';
import { BORDER_WIDTH, radius, themedStyles } from '@/src/theme';

/** It lies still, so that a finger on it scrolls the screen. */
export function RouteMap({ route }: { route: RouteSegments }): ReactNode {
  const styles = useStyles();
  const camera = useMemo(() => ({ fit: route.flat() }), [route]);
  return (
    <View role="group" aria-label="Map of the route" style={styles.frame}>
      <StreetMap camera={camera} lines={route} interactive={false} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    height: 240,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
}));
