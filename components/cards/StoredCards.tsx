import { CARDS_KEPT_PER_RUN, type RunCard } from '@lamppost/core';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useCardRemoval, useShareAgain, useStoredCards } from '@/src/cards/useStoredCards';
import { describeMoment } from '@/src/feed/when';
import { useNow } from '@/src/hooks/useNow';
import { radius } from '@/src/theme';

function StoredCard({ card }: { card: RunCard }): ReactNode {
  const now = useNow();
  const share = useShareAgain(card);
  const removal = useCardRemoval(card);
  return (
    <ListRow
      title={card.kind === 'photo' ? 'Photo' : 'Video'}
      detail={share.isPending ? 'Fetching…' : describeMoment(card.createdAt, now)}
      leading={
        card.thumbnail && <Image source={{ uri: card.thumbnail }} style={styles.thumbnail} />
      }
      trailing={
        <Row gap="xs">
          <IconButton icon={Trash} label="Delete card" variant="bare" onPress={removal.mutate} />
          <IconButton
            icon={Share}
            label="Share again"
            disabled={share.isPending}
            onPress={share.mutate}
          />
        </Row>
      }
    />
  );
}

export function StoredCards({ runId }: { runId: string }): ReactNode {
  const cards = useStoredCards(runId);
  if (cards.length === 0) return null;
  return (
    <Section
      label="Your cards of this run"
      note={`Only you see these. The newest ${CARDS_KEPT_PER_RUN} are kept.`}
    >
      <Card variant="rows">
        {cards.map((card) => (
          <StoredCard key={card.id} card={card} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 48, height: 60, borderRadius: radius.small },
});
