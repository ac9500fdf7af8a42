import {
  inSentence,
  NOTIFICATION_WORDING,
  notificationMessage,
  type InboxItem,
} from '@lamppost/core';
import { router } from 'expo-router';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { PersonRow } from '@/components/friends/PersonRow';
import { RequestRow } from '@/components/friends/RequestRow';
import { ListRow } from '@/components/ui/ListRow';
import { RunnerRow } from '@/components/ui/RunnerRow';
import { Text } from '@/components/ui/Text';
import { describeAge } from '@/src/feed/when';

const MOST_QUOTED = 80;

function quoted(excerpt: string): string {
  const characters = Array.from(excerpt.replace(/\s+/g, ' '));
  const start = inSentence(characters.slice(0, MOST_QUOTED).join(''));
  return `“${start}${characters.length > MOST_QUOTED ? '…' : ''}”`;
}

function Detail({ item, now }: { item: InboxItem; now: number }): ReactNode {
  const { kind, actor, excerpt, unread, createdAt } = item;
  const wasApproved = kind === 'request' && actor?.incoming === 'following';
  return (
    <>
      {NOTIFICATION_WORDING[wasApproved ? 'follow' : kind]}
      {excerpt !== null && `${kind === 'comment' ? ':' : ''} ${quoted(excerpt)}`}
      {'\n'}
      {unread && (
        <Text variant="smallStrong" tone="accent">
          {'New · '}
        </Text>
      )}
      {describeAge(createdAt, now)}
    </>
  );
}

export function InboxRow({ item, now }: { item: InboxItem; now: number }): ReactNode {
  const { kind, actor } = item;
  const detail = <Detail item={item} now={now} />;
  const open = (): void => router.push(notificationMessage(item).path);

  if (!actor)
    return <ListRow icon={ShieldAlert} title="Your account" detail={detail} onPress={open} />;
  if (kind === 'request' && actor.incoming === 'requested')
    return <RequestRow person={actor} detail={detail} />;
  if (kind === 'request' || kind === 'follow') return <PersonRow person={actor} detail={detail} />;
  return <RunnerRow runner={actor} detail={detail} onPress={open} />;
}
