import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { typeScale } from '@/src/theme';
import { Column } from './Layout';
import { Text } from './Text';

const UNIT_VARIANTS = {
  figureHero: 'figure',
  figureLarge: 'strong',
  figure: 'smallStrong',
  figureSmall: 'small',
} as const;

interface FigureProps {
  value: string;
  unit?: string;
  size?: keyof typeof UNIT_VARIANTS;
  /** Shrinks a large figure for a narrow screen. */
  scale?: number;
}

export function Figure({ value, unit, size = 'figure', scale = 1 }: FigureProps): ReactNode {
  const { fontSize = 0, lineHeight = 0 } = typeScale[size];
  const scaled = { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
  return (
    <Text variant={size} numberOfLines={1} adjustsFontSizeToFit style={scaled}>
      {value}
      {unit && (
        <Text variant={UNIT_VARIANTS[size]} tone="muted" style={styles.unit}>{` ${unit}`}</Text>
      )}
    </Text>
  );
}

/** A labeled figure. Several in a `Row` share its width. */
export function Stat({ label, ...figure }: FigureProps & { label: string }): ReactNode {
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}: ${figure.value} ${figure.unit ?? ''}`.trim()}
      style={styles.stat}
    >
      <Text variant="label">{label}</Text>
      <Figure {...figure} />
    </Column>
  );
}

const styles = StyleSheet.create({
  stat: { flexGrow: 1, flexShrink: 1 },
  unit: { letterSpacing: 0 },
});
