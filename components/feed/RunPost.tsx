import type { RunView } from '@lamppost/core';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RouteSketch } from '@/components/runs/RouteSketch';
import { RunHeadline } from '@/components/runs/RunTotals';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { describeDay } from '@/src/feed/when';
import { useNow } from '@/src/hooks/useNow';
import { space } from '@/src/theme';
import { Reactions } from './Reactions';
import { RunByline } from './RunByline';
import { RunMenuButton } from './RunMenuButton';

/** A run in a list. It holds no state of its run, so the list can hand it the next one. */
export const RunPost = memo(function RunPost({ run }: { run: RunView }): ReactNode {
  const day = describeDay(run.startedAt, useNow());
  return (
    <Card role="article" aria-label={run.title}>
      <Row gap="xs">
        <RunByline
          runner={run.runner}
          detail={run.station ? `${day} · ${run.station.name}` : day}
        />
        <RunMenuButton run={run} variant="bare" style={styles.menu} />
      </Row>
      <Tappable onPress={() => router.push(`/runs/${run.id}`)} style={styles.body}>
        <Text variant="subheading">{run.title}</Text>
        <RunHeadline run={run} />
        <RouteSketch route={run.sketch} />
      </Tappable>
      <Reactions run={run} />
    </Card>
  );
});

const styles = StyleSheet.create({ menu: { marginRight: -space.md }, body: { gap: space.sm } });
