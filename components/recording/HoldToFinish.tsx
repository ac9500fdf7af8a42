import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useMemo, useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Text } from '@/components/ui/Text';
import { askFirst } from '@/src/store/dialogStore';
import { BORDER_WIDTH, CONTROL_HEIGHT, radius, themedStyles } from '@/src/theme';

const HOLD_MS = 1000;
/** A runner's thumb does not keep still. */
const WOBBLE_PX = 60;
// The fill tells how long is left, so it also runs where motion is reduced.
const FILLING = { duration: HOLD_MS, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

/** A screen reader or a keyboard cannot hold, and is asked instead. */
export function HoldToFinish({ onFinish }: { onFinish: () => void }): ReactNode {
  const styles = useStyles();
  const wasTouched = useRef(false);
  const held = useSharedValue(0);
  const filled = useAnimatedStyle(() => ({ transform: [{ scaleX: held.get() }] }));

  const hold = useMemo(
    () =>
      Gesture.LongPress()
        .runOnJS(true)
        .minDuration(HOLD_MS)
        .maxDistance(WOBBLE_PX)
        .shouldCancelWhenOutside(false)
        .onBegin(({ pointerType }) => {
          wasTouched.current = pointerType !== PointerType.KEY;
          held.set(withTiming(1, FILLING));
        })
        .onStart(() => {
          void notificationAsync(NotificationFeedbackType.Success);
          onFinish();
        })
        .onFinalize(() => held.set(withTiming(0))),
    [held, onFinish],
  );

  async function ask(): Promise<void> {
    const question = { title: 'Finish this run?', label: 'Finish run', dismissLabel: 'Keep going' };
    if (await askFirst({ ...question, variant: 'primary' })) onFinish();
  }

  function askUnlessTouched(): void {
    if (!wasTouched.current) void ask();
    wasTouched.current = false;
  }

  return (
    <GestureDetector gesture={hold}>
      <Pressable
        role="button"
        accessibilityActions={[{ name: 'activate', label: 'Finish run' }]}
        onAccessibilityAction={() => void ask()}
        onAccessibilityTap={() => void ask()}
        onPress={askUnlessTouched}
        style={styles.button}
      >
        <Animated.View style={[StyleSheet.absoluteFill, styles.fill, filled]} />
        <Text variant="strong" centered>
          Hold to finish
        </Text>
      </Pressable>
    </GestureDetector>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: CONTROL_HEIGHT,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  fill: { backgroundColor: colors.lamp, opacity: 0.35, transformOrigin: 'left' },
}));
