import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { BORDER_WIDTH, radius, SOFT_SHADOW, space, themedStyles } from '@/src/theme';

interface CardProps extends ViewProps {
  /** `rows` holds list rows, which bring their own spacing. */
  variant?: 'content' | 'rows';
}

export function Card({ variant = 'content', style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.sides, styles.top, styles.foot, styles[variant], style]} {...props} />
  );
}

/** One row's share of a card, for lists too long to draw at once. */
export function CardSlice({
  isFirst,
  isLast,
  children,
}: {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.sides, isFirst && styles.top, isLast ? styles.foot : styles.underNext]}>
      {children}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  sides: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: BORDER_WIDTH,
    borderRightWidth: BORDER_WIDTH,
    paddingHorizontal: space.lg,
  },
  top: {
    borderTopWidth: BORDER_WIDTH,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    paddingTop: space.xs,
  },
  foot: {
    borderBottomWidth: BORDER_WIDTH,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    paddingBottom: space.xs,
  },
  // A list rounds each row's place, which would leave hairlines between them.
  underNext: { paddingBottom: 1, marginBottom: -1 },
  content: { paddingTop: space.lg, paddingBottom: space.lg, gap: space.md, boxShadow: SOFT_SHADOW },
  rows: { boxShadow: SOFT_SHADOW },
}));
