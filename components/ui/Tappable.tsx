import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const SPRING = { duration: 160, dampingRatio: 1 };

export interface TappableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPress' | 'onPressIn' | 'onPressOut'
> {
  /** May be async, and must then handle its own failures. */
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of everything that can be pressed: a spring and a haptic tick. */
export function Tappable({ onPress, style, disabled, ...props }: TappableProps): ReactNode {
  const depth = useSharedValue(0);
  const pressed = useAnimatedStyle(() => ({
    opacity: disabled ? 0.5 : 1 - depth.get() * 0.2,
    transform: [{ scale: 1 - depth.get() * 0.025 }],
  }));

  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => depth.set(withSpring(1, SPRING))}
      onPressOut={() => depth.set(withSpring(0, SPRING))}
      onPress={() => {
        void selectionAsync();
        onPress();
      }}
      style={[style, pressed]}
      {...props}
    />
  );
}
