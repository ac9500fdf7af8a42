import { formatDuration, formatKm, formatNumber, type WeekTotal } from '@lamppost/core';
import { format } from 'date-fns/format';
import { isSameISOWeek } from 'date-fns/isSameISOWeek';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Stat } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/src/hooks/useNow';
import { space, themedStyles } from '@/src/theme';

const BAR_HEIGHT = { least: 3, most: 56 };
/** On a narrower screen the dates would touch, so every other bar goes without. */
const ALL_DATES_WIDTH_PX = 360;

const mondayOf = (week: WeekTotal, pattern: string): string =>
  format(parseISO(week.monday), pattern);

interface WeekBarProps {
  week: WeekTotal;
  share: number;
  isDated: boolean;
}

function WeekBar({ week, share, isDated }: WeekBarProps): ReactNode {
  const styles = useStyles();
  const small = {
    maxFontSizeMultiplier: 1.1,
    numberOfLines: 1,
    centered: true,
    style: styles.small,
  };
  return (
    <Column
      fill
      accessible
      role="img"
      aria-label={`Week of ${mondayOf(week, 'MMMM d')}: ${formatKm(week.distanceM, 1)} km`}
    >
      {week.runCount > 0 && (
        <Text variant="smallStrong" {...small}>
          {formatKm(week.distanceM, week.distanceM < 9950 ? 1 : 0)}
        </Text>
      )}
      <View
        style={[
          styles.bar,
          week.runCount > 0 && styles.lit,
          { height: Math.max(BAR_HEIGHT.least, share * BAR_HEIGHT.most) },
        ]}
      />
      <Text variant="small" tone="muted" {...small}>
        {isDated ? mondayOf(week, 'M/d') : '\u00a0'}
      </Text>
    </Column>
  );
}

/** `weeks` come newest first. */
export function WeeklyTotals({ weeks }: { weeks: WeekTotal[] }): ReactNode {
  const styles = useStyles();
  const now = useNow();
  const fitsAllDates = useWindowDimensions().width >= ALL_DATES_WIDTH_PX;
  const [latest] = weeks;
  if (!latest) return null;

  const longestM = Math.max(1, ...weeks.map((week) => week.distanceM));
  // The copy that is kept for offline may be from an earlier week.
  const label = isSameISOWeek(parseISO(latest.monday), now)
    ? 'This week'
    : `Week of ${mondayOf(latest, 'M/d')}`;
  return (
    <Section label="Weekly totals">
      <Card>
        <Row gap="sm">
          <Stat size="figureSmall" label={label} value={formatKm(latest.distanceM, 1)} unit="km" />
          <Stat size="figureSmall" label="Time" value={formatDuration(latest.movingTimeS)} />
          <Stat size="figureSmall" label="Runs" value={formatNumber(latest.runCount)} />
        </Row>
        <View style={styles.bars}>
          {weeks.map((week, index) => (
            <WeekBar
              key={week.monday}
              week={week}
              share={week.distanceM / longestM}
              isDated={fitsAllDates || index % 2 === 0}
            />
          ))}
        </View>
      </Card>
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  bars: { flexDirection: 'row-reverse', alignItems: 'flex-end', marginHorizontal: -space.xs },
  bar: {
    marginHorizontal: space.xs,
    marginBottom: 2,
    borderRadius: 5,
    backgroundColor: colors.border,
  },
  lit: { backgroundColor: colors.lamp },
  small: { fontSize: 11 },
}));
