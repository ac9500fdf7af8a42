import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, usePalette } from '@/src/theme';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface ListRowProps {
  title: string;
  detail?: ReactNode;
  icon?: LucideIcon;
  /** In place of an icon, such as an avatar. */
  leading?: ReactNode;
  /** Controls of its own, which lie beside the row's target and not inside it. */
  trailing?: ReactNode;
  tone?: 'text' | 'danger';
  onPress?: () => unknown;
}

export function ListRow({
  title,
  detail,
  icon,
  leading,
  trailing,
  tone,
  onPress,
}: ListRowProps): ReactNode {
  const colors = usePalette();
  const content = (
    <Row style={styles.content}>
      {icon ? <IconTile icon={icon} size={40} /> : leading}
      <Column fill>
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
      </Column>
      {onPress && !trailing && <ChevronRight color={colors.muted} size={20} />}
    </Row>
  );
  return (
    <Row gap="sm">
      <Column fill>{onPress ? <Tappable onPress={onPress}>{content}</Tappable> : content}</Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({ content: { minHeight: 56, paddingVertical: space.sm + 2 } });
