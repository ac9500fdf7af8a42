import { decodeRoute } from '@lamppost/core';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { Text, View, type TextProps } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { sketchPath } from '@/src/feed/sketchPath';
import { fonts } from '@/src/theme';

/** A card is laid out in units, of which it is this many wide at every size. */
export const CARD_UNITS = 360;

/** The points to a unit, and the color of the words. A card follows neither theme nor text size. */
export const Pen = createContext({ unit: 1, ink: 'white' });

interface WordsProps extends TextProps {
  size: number;
  weight?: 'bold' | 'black';
}

export function Words({ size, weight = 'black', style, ...props }: WordsProps): ReactNode {
  const { unit, ink } = use(Pen);
  const fontSize = size * unit;
  const type = { color: ink, fontFamily: fonts[weight], fontSize, lineHeight: fontSize * 1.2 };
  return <Text allowFontScaling={false} style={[type, style]} {...props} />;
}

export interface Reading {
  label?: string;
  value: string;
  measure?: string;
}

export function Figure({ label, value, measure, size }: Reading & { size: number }): ReactNode {
  const { unit } = use(Pen);
  return (
    <View>
      {label && (
        <Words size={9} weight="bold" style={{ letterSpacing: 0.8 * unit }}>
          {label.toUpperCase()}
        </Words>
      )}
      <View style={{ flexDirection: 'row', alignItems: 'baseline', gap: 0.1 * size * unit }}>
        <Words size={size} style={{ letterSpacing: -0.02 * size * unit }}>
          {value}
        </Words>
        {measure && (
          <Words size={6 + size / 4} weight="bold">
            {measure}
          </Words>
        )}
      </View>
    </View>
  );
}

interface RouteLineProps {
  route: string[] | null;
  width: number;
  height: number;
  color: string;
}

export function RouteLine({ route, width, height, color }: RouteLineProps): ReactNode {
  const { unit } = use(Pen);
  const path = useMemo(
    () => sketchPath(decodeRoute(route ?? []), { width, height, margin: 2 }),
    [route, width, height],
  );
  if (path === '') return null;
  return (
    <Svg width={width * unit} height={height * unit} viewBox={`0 0 ${width} ${height}`}>
      <Path
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function Signature({ lamp }: { lamp: string }): ReactNode {
  const { unit, ink } = use(Pen);
  return (
    <View style={{ flexDirection: 'row', alignItems: 'center', gap: 4 * unit }}>
      <Svg width={8 * unit} height={15 * unit} viewBox="0 0 8 15">
        <Circle cx={4} cy={3.5} r={3.5} fill={lamp} />
        <Path
          d="M2.3 8.3h3.4M4 8.3V14M1.5 14h5"
          stroke={ink}
          strokeWidth={1.3}
          strokeLinecap="round"
        />
      </Svg>
      <Words size={11}>Lamppost</Words>
    </View>
  );
}
