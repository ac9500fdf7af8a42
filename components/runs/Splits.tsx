import { formatKm, formatPace, NO_VALUE, type Split } from '@lamppost/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { space, themedStyles } from '@/src/theme';

const signedMeters = (meters: number): string =>
  `${meters > 0 ? '+' : ''}${meters} m`.replace('-', '−');

const COLUMNS = [
  { figure: 'paceSPerKm', label: 'Pace', format: formatPace },
  { figure: 'elevDeltaM', label: 'Elev', format: signedMeters },
  { figure: 'avgHr', label: 'Bpm', format: String },
] as const;

export function Splits({ splits }: { splits: Split[] }): ReactNode {
  const styles = useStyles();
  const columns = COLUMNS.filter(({ figure }) => splits.some((split) => split[figure] !== null));
  if (splits.length === 0) return null;

  return (
    <Section label="Splits">
      <Card variant="rows" role="table" aria-label="Splits">
        <Row role="row" gap="xs" style={styles.row}>
          <Text role="columnheader" variant="label" style={styles.lead}>
            Km
          </Text>
          {columns.map(({ label }) => (
            <Text key={label} role="columnheader" variant="label" style={styles.cell}>
              {label}
            </Text>
          ))}
        </Row>
        {splits.map((split) => (
          <Row key={split.index} role="row" gap="xs" style={[styles.row, styles.ruled]}>
            <View role="rowheader" style={styles.lead}>
              <Text variant="strong">
                {split.partial ? formatKm(split.distanceM) : split.index}
              </Text>
              {split.partial && (
                <Text variant="small" tone="muted">
                  Partial
                </Text>
              )}
            </View>
            {columns.map(({ figure, format }) => (
              <Text
                key={figure}
                role="cell"
                variant={figure === 'paceSPerKm' ? 'strong' : 'small'}
                style={styles.cell}
              >
                {split[figure] === null ? NO_VALUE : format(split[figure])}
              </Text>
            ))}
          </Row>
        ))}
      </Card>
    </Section>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { paddingVertical: space.sm + 2 },
  ruled: { borderTopWidth: 1, borderColor: colors.border },
  lead: { flex: 1 },
  cell: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
}));
