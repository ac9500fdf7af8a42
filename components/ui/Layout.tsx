import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '@/src/theme';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...props }: LayoutProps): ReactNode {
  return <View style={[gap && { gap: space[gap] }, fill && styles.fill, style]} {...props} />;
}

export function Row({ gap = 'md', style, ...props }: LayoutProps): ReactNode {
  return <Column gap={gap} style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
});
