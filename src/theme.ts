import { palettes, type ColorScheme, type Palette } from '@lamppost/core';
import { Appearance, StyleSheet, type TextStyle } from 'react-native';
import { create } from 'zustand';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 28 } as const;
export const radius = { small: 10, control: 14, card: 16, round: 999 } as const;
export const BORDER_WIDTH = 1.5;
export const TARGET_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const SOFT_SHADOW = '0 1px 3px rgba(20, 25, 43, 0.07)';
export const RAISED_SHADOW = '0 4px 16px rgba(10, 13, 22, 0.18)';

// Android picks a custom font's weight by the family's name alone.
export const fonts = {
  regular: 'Figtree_500Medium',
  bold: 'Figtree_700Bold',
  black: 'Figtree_900Black',
} as const;

const heavy = (fontSize: number, lineHeight: number): TextStyle => ({
  fontFamily: fonts.black,
  fontSize,
  lineHeight,
  letterSpacing: fontSize * -0.025,
});
const figure = (fontSize: number, lineHeight: number): TextStyle => ({
  ...heavy(fontSize, lineHeight),
  fontVariant: ['tabular-nums'],
});

export const typeScale = {
  brand: heavy(42, 50),
  title: heavy(30, 35),
  heading: heavy(22, 27),
  subheading: heavy(18, 23),
  figureHero: figure(96, 108),
  figureLarge: figure(42, 48),
  figure: figure(26, 31),
  figureSmall: figure(18, 23),
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  smallStrong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 19 },
  label: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

const systemScheme = (): ColorScheme => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

// One subscription for all. With `useColorScheme`, a browser that renders just as the scheme
// changes can miss the change, and leave a screen half light and half dark.
export const useScheme = create(systemScheme);
Appearance.addChangeListener(() => useScheme.setState(systemScheme()));

export function usePalette(): Palette {
  return palettes[useScheme()];
}

/** Builds a style sheet for light and one for dark, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Palette) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(palettes.light)),
    dark: StyleSheet.create(build(palettes.dark)),
  };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
