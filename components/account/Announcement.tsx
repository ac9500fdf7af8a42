import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconTile } from '@/components/ui/IconTile';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/src/theme';

interface AnnouncementProps {
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}

/** Heads a screen that tells a runner where their account stands. */
export function Announcement({ icon, title, children }: AnnouncementProps): ReactNode {
  return (
    <Column gap="md" style={styles.announcement}>
      <IconTile icon={icon} size={60} />
      <Text variant="title">{title}</Text>
      <Text tone="muted" selectable>
        {children}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  announcement: { paddingTop: space.xl, paddingBottom: space.xs },
});
