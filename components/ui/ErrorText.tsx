import { messageOf } from '@lamppost/core';
import type { ReactNode } from 'react';
import { Text } from './Text';

export function ErrorText({ error }: { error: Error | null | undefined }): ReactNode {
  if (!error) return null;
  return (
    <Text role="alert" aria-live="polite" variant="smallStrong" tone="danger">
      {messageOf(error)}
    </Text>
  );
}
