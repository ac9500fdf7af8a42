import { countOf, type RunView } from '@lamppost/core';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useCheer } from '@/src/feed/useCheer';
import { describeMoment } from '@/src/feed/when';
import { useNow } from '@/src/hooks/useNow';
import { AudienceChip } from './AudienceChip';
import { RunByline } from './RunByline';

export function RunHeader({ run }: { run: RunView }): ReactNode {
  const { cheerCount } = useCheer(run);
  return (
    <Column gap="md">
      {run.hidden && (
        <Banner
          tone="danger"
          icon={EyeOff}
          text="A moderator hid this run. Only you can see it, and it doesn’t count on a leaderboard."
        />
      )}
      <RunByline runner={run.runner} detail={describeMoment(run.startedAt, useNow())} />
      <Column gap="xs">
        <Text variant="heading">{run.title}</Text>
        <Row gap="sm">
          <Column fill>
            <Text variant="smallStrong" tone="muted">
              {countOf(cheerCount, 'cheer')} · {countOf(run.commentCount, 'comment')}
            </Text>
          </Column>
          <AudienceChip run={run} />
        </Row>
      </Column>
    </Column>
  );
}
