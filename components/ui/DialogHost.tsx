import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOpenDialog } from '@/src/store/dialogStore';
import { space } from '@/src/theme';
import { Button } from './Button';
import { Card } from './Card';
import { Column } from './Layout';
import { Text } from './Text';

export function DialogHost(): ReactNode {
  const dialog = useOpenDialog();
  const insets = useSafeAreaInsets();
  if (!dialog) return null;
  const { title, message, choices, dismissLabel = 'Cancel', answer } = dialog;
  const dismiss = (): void => answer(null);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={dismiss}
    >
      <View
        style={[styles.scrim, { paddingTop: insets.top, paddingBottom: insets.bottom + space.lg }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={dismiss} style={StyleSheet.absoluteFill} />
        <ScrollView alwaysBounceVertical={false} style={styles.sheet}>
          <Card>
            <Text variant="heading">{title}</Text>
            {message && <Text tone="muted">{message}</Text>}
            <Column gap="sm" style={styles.choices}>
              {choices.map(({ value, label, variant = 'outline' }) => (
                <Button key={value} label={label} variant={variant} onPress={() => answer(value)} />
              ))}
              <Button label={dismissLabel} variant="ghost" onPress={dismiss} />
            </Column>
          </Card>
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: space.lg,
    backgroundColor: 'rgba(6, 8, 14, 0.6)',
  },
  sheet: { flexGrow: 0 },
  choices: { marginTop: space.xs },
});
