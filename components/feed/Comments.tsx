import type { RunView } from '@lamppost/core';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Loaded } from '@/components/ui/QueryStates';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCommentMenu, useComments } from '@/src/feed/useComments';
import { useNow } from '@/src/hooks/useNow';
import { CommentRow } from './CommentRow';

/** Reads as a conversation: the latest comment is last, next to the input. */
export function Comments({ run, onEarlier }: { run: RunView; onEarlier: () => void }): ReactNode {
  const query = useComments(run.id);
  const openMenu = useCommentMenu(run);
  const now = useNow();
  const comments = query.data?.pages.flatMap((page) => page.items).reverse() ?? [];

  function showEarlier(): void {
    onEarlier();
    void query.loadMore();
  }

  return (
    <Section label="Comments">
      <Loaded query={query}>
        {() =>
          comments.length === 0 ? (
            <Text tone="muted">No comments yet.</Text>
          ) : (
            <Card variant="rows">
              {query.hasNextPage && (
                <Button
                  label="Show earlier comments"
                  variant="link"
                  size="small"
                  busy={query.isFetchingNextPage}
                  onPress={showEarlier}
                />
              )}
              {comments.map((comment) => (
                <CommentRow
                  key={comment.id}
                  comment={comment}
                  now={now}
                  onMenu={() => openMenu(comment)}
                />
              ))}
            </Card>
          )
        }
      </Loaded>
    </Section>
  );
}
