import type { ReactNode } from 'react';
import { Column } from './Layout';
import { Text } from './Text';

export function Section({
  label,
  note,
  children,
}: {
  label: string;
  note?: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="label" role="heading">
        {label}
      </Text>
      {children}
      {note && (
        <Text variant="small" tone="muted">
          {note}
        </Text>
      )}
    </Column>
  );
}
