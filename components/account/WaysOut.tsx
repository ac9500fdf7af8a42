import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';

interface WaysOutProps {
  deletion?: ButtonProps;
  onSignOut: () => void;
}

/** Stands under the main action on screens from which Settings cannot be reached. */
export function WaysOut({ deletion, onSignOut }: WaysOutProps): ReactNode {
  return (
    <Row gap="sm" style={styles.row}>
      {deletion && <Button variant="outline" style={styles.way} {...deletion} />}
      <Button label="Sign out" variant="outline" style={styles.way} onPress={onSignOut} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { flexWrap: 'wrap' }, way: { flexGrow: 1 } });
