import { countOf } from '@lamppost/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { useFollowRequests } from '@/src/friends/following/useRunnerLists';
import { useRefetchOnReturn } from '@/src/hooks/useRefetchOnReturn';
import { RequestRow } from './RequestRow';

const MOST_SHOWN = 3;

/** The newest requests, or nothing if none waits. */
export function FollowRequests(): ReactNode {
  const { data, refetch } = useFollowRequests();
  useRefetchOnReturn(refetch);
  const { items = [], total = 0 } = data?.pages[0] ?? {};
  if (items.length === 0) return null;
  return (
    <Section label={total === 1 ? 'Wants to follow you' : 'Want to follow you'}>
      <Card variant="rows">
        {items.slice(0, MOST_SHOWN).map((person) => (
          <RequestRow key={person.id} person={person} />
        ))}
        {total > MOST_SHOWN && (
          <Button
            label={`See all ${countOf(total, 'request')}`}
            variant="link"
            size="small"
            onPress={() => router.push('/runners/requests')}
          />
        )}
      </Card>
    </Section>
  );
}
