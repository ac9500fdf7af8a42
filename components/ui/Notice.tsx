import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/src/theme';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';

interface NoticeProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  /** The way forward, as buttons. */
  children?: ReactNode;
}

/** What stands in the place of content that is empty, locked or out of reach. */
export function Notice({ icon, title, message, children }: NoticeProps): ReactNode {
  return (
    <Column gap="lg" style={styles.notice}>
      <Column gap="sm" style={styles.words}>
        <IconTile icon={icon} size={60} />
        <Text variant="subheading" role="heading" centered style={styles.title}>
          {title}
        </Text>
        {message && (
          <Text tone="muted" centered>
            {message}
          </Text>
        )}
      </Column>
      {children && <Column gap="sm">{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { width: '100%', maxWidth: 320, alignSelf: 'center', paddingVertical: space.xl },
  words: { alignItems: 'center' },
  title: { marginTop: space.xs },
});
