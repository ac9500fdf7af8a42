import { decodeRoute } from '@lamppost/core';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { sketchPath, type SketchBox } from '@/src/feed/sketchPath';
import { radius, themedStyles, usePalette } from '@/src/theme';

const BOX: SketchBox = { width: 316, height: 140, margin: 14 };

/** A thumbnail of a route that is given as encoded segments. An empty route takes no room. */
export function RouteSketch({ route }: { route: readonly string[] }): ReactNode {
  const styles = useStyles();
  const colors = usePalette();
  const path = useMemo(() => sketchPath(decodeRoute(route), BOX), [route]);
  if (path === '') return null;

  const line = { d: path, fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
  return (
    <View aria-hidden style={styles.ground}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${BOX.width} ${BOX.height}`}>
        {/* The lamp's color alone is too faint on a light ground. */}
        <Path {...line} stroke={colors.onLamp} strokeWidth={5.5} />
        <Path {...line} stroke={colors.lamp} strokeWidth={3.5} />
      </Svg>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ground: {
    aspectRatio: BOX.width / BOX.height,
    borderRadius: radius.small,
    backgroundColor: colors.raised,
  },
}));
