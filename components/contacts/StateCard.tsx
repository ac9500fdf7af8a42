import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { space } from '@/src/theme';

interface StateCardProps {
  icon: LucideIcon;
  title: string;
  detail: string;
  action?: ButtonProps;
}

/** Smaller than a `Notice`, since search and suggestions share the screen. */
export function StateCard({ action, ...words }: StateCardProps): ReactNode {
  return (
    <Card variant="rows">
      <ListRow {...words} />
      {action && <Button variant="outline" style={styles.action} {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({ action: { marginTop: space.xs, marginBottom: space.md } });
