import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CardDesign } from '@/src/cards/design';

/** The stats keep this many units from every edge. */
export const MARGIN_UNITS = 16;

const SHADE = { darkest: 0.6, reach: 0.36, stops: 12 };

/** A band that follows the stats. Words without a plate would vanish in snow or a bright sky. */
function Shade({ y }: { y: number }): ReactNode {
  const middle = 0.35 + 0.52 * y;
  function colorAt(stop: number): string {
    const away = (stop / SHADE.stops - middle) / SHADE.reach;
    return `rgba(16, 20, 31, ${(SHADE.darkest * Math.exp(-(away ** 2))).toFixed(3)})`;
  }
  const rest = Array.from({ length: SHADE.stops - 1 }, (_, index) => colorAt(index + 2));
  return (
    <LinearGradient colors={[colorAt(0), colorAt(1), ...rest]} style={StyleSheet.absoluteFill} />
  );
}

interface OverlayProps extends Pick<CardDesign, 'layout' | 'place'> {
  unit: number;
  children: ReactNode;
}

/** Sets the stats in their place, by sharing out the free room on either side of them. */
export function Overlay({ layout, place: { x, y }, unit, children }: OverlayProps): ReactNode {
  const margin = { padding: MARGIN_UNITS * unit };
  return (
    <View style={[StyleSheet.absoluteFill, margin]}>
      {layout === 'bold' && <Shade y={y} />}
      <View style={{ flexGrow: y }} />
      <View style={styles.row}>
        <View style={{ flexGrow: x }} />
        {children}
        <View style={{ flexGrow: 1 - x }} />
      </View>
      <View style={{ flexGrow: 1 - y }} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
