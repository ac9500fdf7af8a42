import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconTile } from './IconTile';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface ExplainedPointProps {
  icon: LucideIcon;
  title: string;
  detail: string;
}

/** One point of the explanation that comes before a system prompt. */
export function ExplainedPoint({ icon, title, detail }: ExplainedPointProps): ReactNode {
  return (
    <Row style={styles.row}>
      <IconTile icon={icon} size={40} />
      <Column fill>
        <Text variant="strong">{title}</Text>
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
