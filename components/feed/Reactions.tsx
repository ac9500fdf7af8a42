import { countOf, formatNumber, type RunView } from '@lamppost/core';
import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { Tappable } from '@/components/ui/Tappable';
import { useCheer } from '@/src/feed/useCheer';
import { BORDER_WIDTH, radius, TARGET_SIZE, themedStyles } from '@/src/theme';
import { AudienceChip } from './AudienceChip';

export function Reactions({ run }: { run: RunView }): ReactNode {
  const styles = useStyles();
  const { cheered, cheerCount, toggle } = useCheer(run);
  return (
    <Row gap="sm" style={styles.row}>
      <Tappable
        aria-label={`${cheered ? 'Cheered' : 'Cheer'}, ${countOf(cheerCount, 'cheer')}`}
        onPress={toggle}
        style={styles.target}
      >
        <View style={[styles.ring, cheered && styles.lit]}>
          <Chip
            icon={PartyPopper}
            label={formatNumber(cheerCount)}
            tone={cheered ? 'accent' : 'text'}
          />
        </View>
      </Tappable>
      <Tappable
        aria-label={countOf(run.commentCount, 'comment')}
        onPress={() => router.push(`/runs/${run.id}?show=comments`)}
        style={styles.target}
      >
        <Chip icon={MessageCircle} label={formatNumber(run.commentCount)} />
      </Tappable>
      <View style={styles.audience}>
        <AudienceChip run={run} />
      </View>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  // The targets are taller than the chips in them, and reach into the card's own spacing.
  row: { marginVertical: -6 },
  target: { minHeight: TARGET_SIZE, justifyContent: 'center' },
  audience: { marginLeft: 'auto', flexShrink: 1 },
  ring: { borderRadius: radius.round, borderWidth: BORDER_WIDTH, borderColor: 'transparent' },
  lit: { borderColor: colors.accent },
}));
