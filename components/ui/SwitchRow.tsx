import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { BORDER_WIDTH, radius, themedStyles } from '@/src/theme';
import { ListRow, type ListRowProps } from './ListRow';
import { Tappable } from './Tappable';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'detail' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, so its target is as wide as the card. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? 20 : 0, { duration: 140 }) }],
  }));
  return (
    <Tappable role="switch" aria-checked={value} onPress={() => onChange(!value)}>
      <ListRow
        {...row}
        trailing={
          <View style={[styles.track, value && styles.trackOn]}>
            <Animated.View style={[styles.thumb, value && styles.thumbOn, slide]} />
          </View>
        }
      />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    width: 50,
    padding: 3.5,
    borderRadius: radius.round,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.muted,
    backgroundColor: colors.raised,
  },
  trackOn: { borderColor: colors.lamp, backgroundColor: colors.lamp },
  thumb: { width: 20, height: 20, borderRadius: radius.round, backgroundColor: colors.muted },
  thumbOn: { backgroundColor: colors.onLamp },
}));
