import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from '@/src/theme';
import { Text } from './Text';

export function CountBadge({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  if (count === 0) return null;
  return (
    <View style={styles.badge}>
      <Text
        variant="smallStrong"
        tone="onLamp"
        centered
        allowFontScaling={false}
        style={styles.count}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    minWidth: 18,
    paddingHorizontal: 5,
    borderRadius: radius.round,
    backgroundColor: colors.lamp,
  },
  count: { fontSize: 11, lineHeight: 18 },
}));
