import type { ReactNode } from 'react';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { ExportControl } from './ExportControl';

export function ExportCard({ endsAt }: { endsAt?: number }): ReactNode {
  return (
    <Card>
      <Text variant="label" role="heading">
        Your data
      </Text>
      <Text variant="small" tone="muted">
        One zip with a GPX file for each run, your photo and run cards, and the rest of your
        account.
      </Text>
      <ExportControl endsAt={endsAt} />
    </Card>
  );
}
