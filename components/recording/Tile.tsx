import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Stat } from '@/components/ui/Stat';
import { space } from '@/src/theme';

/** Half of a row. Tiles wrap, so a sensor's can come and go. */
export function TileFrame(props: ViewProps): ReactNode {
  return <View style={styles.tile} {...props} />;
}

export function Tile(stat: ComponentProps<typeof Stat>): ReactNode {
  return (
    <TileFrame>
      <Stat {...stat} />
    </TileFrame>
  );
}

const styles = StyleSheet.create({ tile: { width: '50%', paddingRight: space.sm } });
