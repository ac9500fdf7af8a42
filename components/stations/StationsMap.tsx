import type { LatLon } from '@lamppost/core';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StreetMap } from '@/components/map/StreetMap';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { useNow } from '@/src/hooks/useNow';
import { useMapCamera } from '@/src/stations/useMapCamera';
import type { NearbyStations } from '@/src/stations/useNearbyStations';
import { BORDER_WIDTH, RAISED_SHADOW, space, themedStyles } from '@/src/theme';
import { ConnectionBanner } from './ConnectionBanner';
import { runnerMarker, stationMarker } from './markers';

interface StationsMapProps {
  nearby: NearbyStations;
  position: LatLon | null;
  /** Floats in a card over the map's foot. */
  children: ReactNode;
}

export function StationsMap({ nearby, position, children }: StationsMapProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const now = useNow();
  const { camera, centerOn } = useMapCamera(nearby.center);
  const [cardHeight, setCardHeight] = useState(0);
  const pins = useMemo(
    () => nearby.stations.map((station) => stationMarker(station, now)),
    [nearby.stations, now],
  );

  return (
    <View style={styles.screen}>
      {camera && (
        <StreetMap
          camera={camera}
          markers={position ? [runnerMarker(position), ...pins] : pins}
          isCutOff={nearby.isCutOff}
          bottomInset={cardHeight + space.lg}
        />
      )}
      <View
        style={[StyleSheet.absoluteFill, styles.overlay, { paddingTop: insets.top + space.md }]}
      >
        <ConnectionBanner nearby={nearby} />
        {position && (
          <IconButton
            icon={LocateFixed}
            label="Center the map on me"
            variant="floating"
            onPress={() => centerOn(position)}
            style={styles.recenter}
          />
        )}
        <Card
          onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
          style={styles.card}
        >
          <ScrollView alwaysBounceVertical={false}>{children}</ScrollView>
        </Card>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.raised },
  overlay: { padding: space.lg, gap: space.md, pointerEvents: 'box-none' },
  recenter: { alignSelf: 'flex-end', borderWidth: BORDER_WIDTH, borderColor: colors.border },
  card: { flexShrink: 1, marginTop: 'auto', paddingTop: space.xs + 2, boxShadow: RAISED_SHADOW },
}));
