const light = {
  background: '#FAF7F2',
  surface: '#FFFFFF',
  raised: '#F2EDE3',
  border: '#E5DED1',
  text: '#14192B',
  muted: '#5A6073',
  /** For fills, under `onLamp` text. */
  lamp: '#FFB224',
  onLamp: '#14192B',
  /** The lamp as text or as an icon. */
  accent: '#8A5200',
  glow: '#FFF1D1',
  danger: '#B42318',
  onDanger: '#FFFFFF',
  success: '#17724A',
};

export type Palette = typeof light;
export type ColorScheme = 'light' | 'dark';

const dark: Palette = {
  background: '#10141F',
  surface: '#1A2030',
  raised: '#242B3E',
  border: '#2E364C',
  text: '#F5F2EA',
  muted: '#A5ACC0',
  lamp: '#FFB224',
  onLamp: '#14192B',
  accent: '#FFC453',
  glow: '#3A2E12',
  danger: '#FF9288',
  onDanger: '#14192B',
  success: '#62D9A0',
};

/** Lamppost's colors, for the app, the website and mail. */
export const palettes: Record<ColorScheme, Palette> = { light, dark };
