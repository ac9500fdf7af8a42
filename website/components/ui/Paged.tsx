import { messageOf, type Page } from '@lamppost/core';
import { CloudOff, LoaderCircle } from 'lucide-react';
import type { ReactNode } from 'react';
import type { Pages } from '../../src/usePages';
import { Button } from './Button';
import { ErrorText } from './ErrorText';
import { Notice } from './Notice';

interface PagedProps<Item> {
  pages: Pages<Page<Item>>;
  empty: ReactNode;
  children: (items: Item[]) => ReactNode;
}

/** A paged list with its loading, failed and empty states. */
export function Paged<Item>({ pages, empty, children }: PagedProps<Item>): ReactNode {
  if (pages.isPending) {
    return (
      <div role="progressbar" aria-label="Loading" className="grid place-items-center py-24">
        <LoaderCircle size={28} className="animate-spin text-accent" />
      </div>
    );
  }

  const items = pages.data?.pages.flatMap((page) => page.items) ?? [];
  if (items.length === 0 && pages.error) {
    return (
      <Notice icon={CloudOff} title="That didn’t load" message={messageOf(pages.error)}>
        <Button variant="outline" onClick={() => void pages.refetch()}>
          Try again
        </Button>
      </Notice>
    );
  }
  if (items.length === 0) return empty;

  return (
    <>
      {pages.isRefetchError && <ErrorText error={pages.error} />}
      {children(items)}
      {pages.isFetchNextPageError && <ErrorText error={pages.error} />}
      {pages.hasNextPage && (
        <Button
          variant="outline"
          busy={pages.isFetchingNextPage}
          onClick={() => void pages.fetchNextPage()}
        >
          Show more
        </Button>
      )}
    </>
  );
}
