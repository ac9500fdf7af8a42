import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '@/src/theme';

export const DOT_SIZE = { width: 32, height: 32 };

// The blue that means "you are here" on every map, by day and by night.
const BLUE = '#2563EB';

export function RunnerDot(): ReactNode {
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const styles = StyleSheet.create({
  halo: { ...DOT_SIZE, padding: 5, borderRadius: radius.round, backgroundColor: `${BLUE}2E` },
  dot: {
    flex: 1,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: 'white',
    backgroundColor: BLUE,
  },
});
