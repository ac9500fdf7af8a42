import type { Runner } from '@lamppost/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Layout';
import { openProfile } from '@/components/ui/RunnerRow';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { TARGET_SIZE } from '@/src/theme';

export function RunByline({ runner, detail }: { runner: Runner; detail: string }): ReactNode {
  return (
    <Tappable onPress={() => openProfile(runner.id)} style={styles.target}>
      <Row>
        <Avatar runner={runner} size={TARGET_SIZE} />
        <Column fill>
          <Text variant="strong" numberOfLines={2}>
            {runner.displayName}
          </Text>
          <Text variant="small" tone="muted" numberOfLines={2}>
            {detail}
          </Text>
        </Column>
      </Row>
    </Tappable>
  );
}

const styles = StyleSheet.create({ target: { flexShrink: 1, width: '100%' } });
