import { palettes } from '@lamppost/core';
import type { Metadata, Viewport } from 'next';
import localFont from 'next/font/local';
import type { ReactNode } from 'react';
import { QueryProvider } from '../components/QueryProvider';
import { paletteCss } from '../src/paletteCss';
import './globals.css';

const figtree = localFont({
  variable: '--figtree',
  src: [
    {
      path: '../../node_modules/@expo-google-fonts/figtree/500Medium/Figtree_500Medium.ttf',
      weight: '500',
    },
    {
      path: '../../node_modules/@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf',
      weight: '700',
    },
    {
      path: '../../node_modules/@expo-google-fonts/figtree/900Black/Figtree_900Black.ttf',
      weight: '900',
    },
  ],
});

export const metadata: Metadata = {
  title: { default: 'Lamppost', template: '%s · Lamppost' },
  description: 'A run tracker with a weekly leaderboard on your street corner.',
};

export const viewport: Viewport = {
  colorScheme: 'light dark',
  themeColor: Object.entries(palettes).map(([scheme, { background }]) => ({
    media: `(prefers-color-scheme: ${scheme})`,
    color: background,
  })),
};

export default function RootLayout({ children }: { children: ReactNode }): ReactNode {
  return (
    <html lang="en" className={figtree.variable}>
      <head>
        <style>{paletteCss}</style>
      </head>
      <body>
        <QueryProvider>{children}</QueryProvider>
      </body>
    </html>
  );
}
