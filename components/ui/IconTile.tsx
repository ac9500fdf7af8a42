import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TARGET_SIZE, themedStyles, usePalette } from '@/src/theme';

export function IconTile({
  icon: Icon,
  size = TARGET_SIZE,
}: {
  icon: LucideIcon;
  size?: number;
}): ReactNode {
  const styles = useStyles();
  const colors = usePalette();
  return (
    <View
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius: size * 0.32 }]}
    >
      <Icon color={colors.accent} size={size * 0.46} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.glow },
}));
