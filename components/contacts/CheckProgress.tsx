import { countOf, formatNumber } from '@lamppost/core';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { useSyncState } from '@/src/friends/contacts/useContactSync';
import { useServices } from '@/src/hooks/useServices';
import type { Progress } from '@/src/services/contacts/hashBook';

function describe({ done, total }: Progress): string {
  if (done === 0) return 'Reading your contacts…';
  return done < total
    ? `${formatNumber(done)} of ${countOf(total, 'contact')}`
    : 'Looking for friends…';
}

function Meter(): ReactNode {
  const progress = useSyncState((state) => state.progress);
  if (!progress) return null;
  return (
    <Column fill gap="sm">
      <Text variant="smallStrong">{describe(progress)}</Text>
      <ProgressBar
        label="Checking contacts"
        fraction={progress.done / Math.max(1, progress.total)}
      />
    </Column>
  );
}

export function CheckProgress(): ReactNode {
  const { contactSync } = useServices();
  return (
    <Card>
      <Row gap="lg">
        <Meter />
        <Button label="Cancel" variant="outline" size="small" onPress={contactSync.cancel} />
      </Row>
    </Card>
  );
}
