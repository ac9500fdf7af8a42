import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CardDesign } from '@/src/cards/design';

/** The stats keep this many units from every edge. */
export const MARGIN_UNITS = 16;

interface OverlayProps extends Pick<CardDesign, 'layout' | 'place'> {
  unit: number;
  children: ReactNode;
}

/** Sets the stats in their place, by sharing out the free room on either side of them. */
export function Overlay({ layout, place: { x, y }, unit, children }: OverlayProps): ReactNode {
  const margin = { padding: MARGIN_UNITS * unit };
  return (
    <View style={[StyleSheet.absoluteFill, margin, layout === 'bold' && styles.dusk]}>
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
  // Words without a plate would vanish in snow or a bright sky.
  dusk: { backgroundColor: 'rgba(16, 20, 31, 0.34)' },
});
