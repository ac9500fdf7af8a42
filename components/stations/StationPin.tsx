import { formatNumber, type Runner } from '@lamppost/core';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { radius, themedStyles, usePalette } from '@/src/theme';

const LAMP = 40;
const GLOW = 64;
const AVATAR = 24;

/** As tall above the lamp as the avatars reach below it, since a marker is placed by its center. */
export const PIN_SIZE = { width: 76, height: 108 };

interface StationPinProps {
  /** Without one, the pin only marks a place. */
  runnerCount?: number;
  runners?: Runner[];
}

export function StationPin({ runnerCount, runners = [] }: StationPinProps): ReactNode {
  const styles = useStyles();
  const colors = usePalette();
  const isLit = runnerCount !== 0;

  return (
    <View style={styles.pin}>
      <View style={[styles.halo, isLit && styles.glow]}>
        <View style={[styles.lamp, isLit && styles.lit]}>
          {runnerCount === undefined ? (
            <Lightbulb color={colors.onLamp} size={20} />
          ) : (
            <Text
              variant="figureSmall"
              tone={isLit ? 'onLamp' : 'muted'}
              allowFontScaling={false}
              style={styles.count}
            >
              {formatNumber(runnerCount)}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.avatars}>
        {runners.map((runner) => (
          <View key={runner.id} style={styles.ring}>
            <Avatar runner={runner} size={AVATAR} />
          </View>
        ))}
      </View>
    </View>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = themedStyles((colors) => ({
  pin: { ...PIN_SIZE, ...centered },
  halo: { ...centered, width: GLOW, height: GLOW, borderRadius: radius.round },
  glow: { backgroundColor: `${colors.lamp}47` },
  lamp: {
    ...centered,
    minWidth: LAMP,
    height: LAMP,
    paddingHorizontal: 5,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.muted,
    backgroundColor: colors.surface,
  },
  lit: { borderColor: colors.onLamp, backgroundColor: colors.lamp },
  count: { fontSize: 16 },
  avatars: { position: 'absolute', bottom: 0, flexDirection: 'row' },
  ring: {
    marginHorizontal: -2,
    padding: 2,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
}));
