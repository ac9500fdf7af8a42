import type { Page, RunView } from '@lamppost/core';
import type { ReactNode } from 'react';
import { PagedList } from '@/components/ui/PagedList';
import type { Pages } from '@/src/hooks/usePages';
import { RunPost } from './RunPost';

interface RunListProps {
  query: Pages<Page<RunView>>;
  header?: ReactNode;
  empty: ReactNode;
}

export function RunList(props: RunListProps): ReactNode {
  return (
    <PagedList
      layout="cards"
      keyOf={(run) => run.id}
      renderItem={(run) => <RunPost run={run} />}
      {...props}
    />
  );
}
