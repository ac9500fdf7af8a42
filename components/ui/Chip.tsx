import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, usePalette } from '@/src/theme';
import { Row } from './Layout';
import { Text } from './Text';

interface ChipProps {
  label: string;
  icon?: LucideIcon;
  tone?: 'accent' | 'text' | 'muted' | 'danger' | 'success';
}

export function Chip({ label, icon: Icon, tone = 'text' }: ChipProps): ReactNode {
  const colors = usePalette();
  return (
    <Row
      style={[styles.chip, { backgroundColor: tone === 'accent' ? colors.glow : colors.raised }]}
    >
      {Icon && <Icon color={colors[tone]} size={16} />}
      <Text variant="smallStrong" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    flexShrink: 1,
    maxWidth: '100%',
    gap: 6,
    minHeight: 32,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
});
