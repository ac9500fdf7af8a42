import { palettes, type Palette } from '@lamppost/core';

function variablesOf(palette: Palette): string {
  const declarations = Object.entries(palette).map(([name, color]) => `--${name}:${color}`);
  return `:root{${declarations.join(';')}}`;
}

export const paletteCss = `${variablesOf(palettes.light)}@media (prefers-color-scheme:dark){${variablesOf(palettes.dark)}}`;
