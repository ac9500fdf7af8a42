import { createRequire } from 'node:module';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import type { TextStyle } from './style';

const FACES: TextStyle['face'][] = ['Figtree_500Medium', 'Figtree_700Bold'];

for (const face of FACES) {
  const file = `@expo-google-fonts/figtree/${face.replace('Figtree_', '')}/${face}.ttf`;
  GlobalFonts.registerFromPath(createRequire(import.meta.url).resolve(file), face);
}

/** Figtree has Latin letters only. Other scripts come from these, where the system has them. */
const OTHER_SCRIPTS =
  '"Noto Sans", "Noto Sans CJK JP", "Noto Sans Arabic", "Noto Sans Hebrew", "Noto Sans Thai", "Noto Sans Devanagari", "DejaVu Sans"';

export const fontOf = ({ size, face }: TextStyle): string =>
  `${size}px "${face}", ${OTHER_SCRIPTS}`;

const ruler = createCanvas(1, 1).getContext('2d');

export function widthOfText(text: string, style: TextStyle): number {
  ruler.font = fontOf(style);
  return ruler.measureText(text).width;
}
