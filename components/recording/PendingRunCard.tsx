import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MakeCardButton } from '@/components/cards/MakeCardButton';
import { RunHeadline } from '@/components/runs/RunTotals';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { describeMoment } from '@/src/feed/when';
import { useNow } from '@/src/hooks/useNow';
import { useServices } from '@/src/hooks/useServices';
import { useDiscard } from '@/src/runs/useDiscard';
import { useUploadRetry } from '@/src/runs/usePendingRuns';
import type { PendingRun } from '@/src/services/runs/queueEntries';

const CHIPS = {
  pending: { label: 'Pending', icon: CloudUpload, tone: 'accent' },
  syncFailed: { label: 'Upload failed', icon: CloudOff, tone: 'danger' },
  refused: { label: 'Not accepted', icon: CircleAlert, tone: 'danger' },
} as const;

function explain({ status, reason }: PendingRun): string {
  if (reason === null) return 'Uploading…';
  if (status === 'refused') return `${reason} The run stays on this phone.`;
  return status === 'syncFailed'
    ? 'It hasn’t gone through for a day, but it’s safe on this phone.'
    : 'Saved on this phone. It uploads as soon as Lamppost is in reach.';
}

function WaysOut({ runId }: { runId: string }): ReactNode {
  const { uploads } = useServices();
  const retry = useUploadRetry(runId);
  const discard = useDiscard(() => uploads.discard(runId));
  return (
    <>
      <Button
        label="Retry upload"
        size="small"
        variant="outline"
        busy={retry.isPending}
        onPress={retry.mutate}
      />
      <Button
        label="Discard"
        size="small"
        variant="ghost"
        disabled={retry.isPending}
        onPress={discard.mutate}
      />
    </>
  );
}

export function PendingRunCard({ run }: { run: PendingRun }): ReactNode {
  const now = useNow();
  return (
    <Card role="article" aria-label={run.title}>
      <Row gap="sm">
        <Column fill>
          <Text variant="small" tone="muted">
            {describeMoment(run.startedAt, now)}
          </Text>
        </Column>
        <Chip {...CHIPS[run.status]} />
      </Row>
      <Text variant="subheading">{run.title}</Text>
      <RunHeadline run={run} />
      <Text variant="small" tone="muted">
        {explain(run)}
      </Text>
      <Row gap="sm" style={styles.actions}>
        <MakeCardButton runId={run.id} />
        {run.status !== 'pending' && <WaysOut runId={run.id} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { flexWrap: 'wrap' } });
