import { router } from 'expo-router';
import Smartphone from 'lucide-react-native/icons/smartphone';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useNumberOffer } from '@/src/friends/contacts/useNumberOffer';
import { space } from '@/src/theme';

export function NumberOffer(): ReactNode {
  const { isOpen, skip } = useNumberOffer();
  if (!isOpen) return null;
  return (
    <Card variant="rows">
      <ListRow
        icon={Smartphone}
        title="Add your number"
        detail="So friends can find you too"
        onPress={() => router.push('/settings/discovery/verify?kind=phone')}
        trailing={
          <IconButton
            icon={X}
            variant="bare"
            label="Skip adding a number"
            onPress={skip}
            style={styles.cross}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ cross: { marginRight: -space.md } });
