import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '@/src/theme';

interface ProgressBarProps {
  /** Read out by screen readers. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { borderRadius: radius.round, backgroundColor: colors.raised, overflow: 'hidden' },
  fill: { height: 8, borderRadius: radius.round, backgroundColor: colors.lamp },
}));
