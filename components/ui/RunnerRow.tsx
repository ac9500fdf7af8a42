import type { Runner } from '@lamppost/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Avatar } from './Avatar';
import { ListRow, type ListRowProps } from './ListRow';

export function openProfile(runnerId: string): void {
  router.push(`/runners/${runnerId}`);
}

export function RunnerRow({
  runner,
  ...row
}: { runner: Runner } & Pick<ListRowProps, 'detail' | 'trailing' | 'onPress'>): ReactNode {
  return (
    <ListRow
      title={runner.displayName}
      leading={<Avatar runner={runner} />}
      onPress={() => openProfile(runner.id)}
      {...row}
    />
  );
}
