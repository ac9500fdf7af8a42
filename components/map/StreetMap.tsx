import { LAND_COLORS } from '@lamppost/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { MapViewProps } from '@/src/devices/map';
import { useServices } from '@/src/hooks/useServices';
import { useMapTiles } from '@/src/maps/useMapTiles';
import { radius, space, themedStyles, useScheme } from '@/src/theme';

interface StreetMapProps extends Omit<MapViewProps, 'scheme' | 'tiles'> {
  /** The server does not answer, although the phone may have a signal. */
  isCutOff?: boolean;
}

/** The map as every screen uses it, with the credit that its license asks for. It fills its parent. */
export function StreetMap({ isCutOff = false, ...props }: StreetMapProps): ReactNode {
  const { map } = useServices().devices;
  const scheme = useScheme();
  const tiles = useMapTiles(scheme, isCutOff);
  const styles = useStyles();

  return (
    <View style={[styles.frame, { backgroundColor: LAND_COLORS[scheme] }]}>
      <map.View scheme={scheme} tiles={tiles} {...props} />
      <View style={[styles.credit, { bottom: (props.bottomInset ?? 0) + space.xs }]}>
        <Text tone="muted" maxFontSizeMultiplier={1.3} style={styles.creditText}>
          © OpenStreetMap contributors
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, overflow: 'hidden' },
  credit: {
    position: 'absolute',
    right: space.sm,
    paddingHorizontal: 6,
    borderRadius: radius.round,
    backgroundColor: `${colors.background}D9`,
    pointerEvents: 'none',
  },
  creditText: { fontSize: 10, lineHeight: 16 },
}));
