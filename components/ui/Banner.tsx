import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { BORDER_WIDTH, radius, space, TARGET_SIZE, themedStyles, usePalette } from '@/src/theme';
import { Button } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

export interface BannerProps {
  text: string;
  icon?: LucideIcon;
  tone?: 'accent' | 'danger';
  action?: { label: string; onPress: () => unknown };
}

export function Banner({
  text,
  icon: Icon = Info,
  tone = 'accent',
  action,
}: BannerProps): ReactNode {
  const styles = useStyles();
  const colors = usePalette();
  return (
    <Row role={tone === 'danger' ? 'alert' : 'status'} style={[styles.banner, styles[tone]]}>
      <Icon color={colors[tone]} size={18} />
      <Text variant="small" style={styles.text}>
        {text}
      </Text>
      {action && <Button variant="link" size="small" {...action} />}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: { minHeight: TARGET_SIZE, paddingHorizontal: space.md + 2, borderRadius: radius.control },
  accent: { backgroundColor: colors.glow },
  danger: {
    backgroundColor: colors.surface,
    borderColor: colors.danger,
    borderWidth: BORDER_WIDTH,
  },
  text: { flex: 1, paddingVertical: space.md },
}));
