import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, RAISED_SHADOW, TARGET_SIZE, themedStyles, usePalette } from '@/src/theme';
import { CountBadge } from './CountBadge';
import { Tappable, type TappableProps } from './Tappable';

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: LucideIcon;
  /** Read out by screen readers. */
  label: string;
  variant?: 'raised' | 'bare' | 'floating' | 'primary';
  badge?: number;
}

export function IconButton({
  icon: Icon,
  label,
  variant = 'raised',
  badge = 0,
  style,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const colors = usePalette();
  return (
    <Tappable aria-label={label} style={[styles.button, styles[variant], style]} {...props}>
      <Icon color={variant === 'primary' ? colors.onLamp : colors.text} size={20} />
      <View style={styles.corner}>
        <CountBadge count={badge} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    width: TARGET_SIZE,
    height: TARGET_SIZE,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { backgroundColor: colors.raised },
  bare: {},
  floating: { backgroundColor: colors.surface, boxShadow: RAISED_SHADOW },
  primary: { backgroundColor: colors.lamp },
  corner: { position: 'absolute', top: -4, right: -4 },
}));
