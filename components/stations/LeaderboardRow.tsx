import { countOf, formatKm, formatNumber, type BoardRow } from '@lamppost/core';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Column, Row } from '@/components/ui/Layout';
import { openProfile } from '@/components/ui/RunnerRow';
import { Figure } from '@/components/ui/Stat';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/src/store/accountStore';
import { radius, space, themedStyles, usePalette } from '@/src/theme';

export function LeaderboardRow({
  row: { rank, runner, runCount, distanceM },
}: {
  row: BoardRow;
}): ReactNode {
  const styles = useStyles();
  const colors = usePalette();
  const isOwn = useAccount().id === runner?.id;
  const name = isOwn ? 'You' : (runner?.displayName ?? 'Private runner');
  const runs = runCount === null ? null : countOf(runCount, 'run');
  const km = formatKm(distanceM, 1);
  const label = [`${rank}. ${name}`, `${km} km`, runs].filter(Boolean).join(', ');

  const content = (
    <Row gap="sm" style={[styles.row, isOwn && styles.own]}>
      <Text variant="strong" centered style={styles.rank}>
        {formatNumber(rank)}
      </Text>
      {runner ? (
        <Avatar runner={runner} />
      ) : (
        <View style={styles.nobody}>
          <Lock color={colors.muted} size={18} />
        </View>
      )}
      <Column fill style={styles.words}>
        <Text variant="strong" tone={runner ? 'text' : 'muted'} numberOfLines={2}>
          {name}
        </Text>
        {runs && (
          <Text variant="small" tone="muted">
            {runs}
          </Text>
        )}
      </Column>
      <Figure value={km} unit="km" size="figureSmall" />
    </Row>
  );

  return runner ? (
    <Tappable aria-label={label} onPress={() => openProfile(runner.id)}>
      {content}
    </Tappable>
  ) : (
    <View accessible role="group" aria-label={label}>
      {content}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: 60,
    marginHorizontal: -space.sm,
    padding: space.sm,
    borderRadius: radius.small + 2,
  },
  own: { backgroundColor: colors.glow },
  rank: { minWidth: 22, fontVariant: ['tabular-nums'] },
  words: { marginLeft: space.xs },
  nobody: {
    width: 40,
    height: 40,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raised,
  },
}));
