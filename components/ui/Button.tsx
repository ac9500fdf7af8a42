import type { Palette } from '@lamppost/core';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import {
  BORDER_WIDTH,
  CONTROL_HEIGHT,
  radius,
  space,
  TARGET_SIZE,
  themedStyles,
  usePalette,
} from '@/src/theme';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const TONES = {
  primary: 'onLamp',
  outline: 'text',
  ghost: 'text',
  link: 'accent',
  danger: 'onDanger',
} satisfies Record<string, keyof Palette>;

export interface ButtonProps extends Omit<TappableProps, 'children'> {
  label: string;
  variant?: keyof typeof TONES;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon: Icon,
  busy = false,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = usePalette()[TONES[variant]];
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={busy || disabled}
      style={[styles.target, style]}
      {...props}
    >
      <View style={[styles.face, styles[size], styles[variant]]}>
        {busy && <ActivityIndicator aria-hidden color={color} />}
        {Icon && !busy && <Icon color={color} size={size === 'small' ? 16 : 18} />}
        <Text
          variant={size === 'small' ? 'smallStrong' : 'strong'}
          tone={TONES[variant]}
          centered
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: TARGET_SIZE, minWidth: TARGET_SIZE, justifyContent: 'center' },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
  },
  regular: { minHeight: CONTROL_HEIGHT, paddingHorizontal: space.lg, borderRadius: radius.control },
  small: { minHeight: 36, paddingHorizontal: space.md, borderRadius: radius.small + 2 },
  primary: { backgroundColor: colors.lamp },
  outline: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: BORDER_WIDTH,
  },
  ghost: {},
  link: { paddingHorizontal: 0 },
  danger: { backgroundColor: colors.danger },
  label: { flexShrink: 1 },
}));
