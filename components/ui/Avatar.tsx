import { palettes, type Runner } from '@lamppost/core';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useServices } from '@/src/hooks/useServices';
import { fonts, radius } from '@/src/theme';

const TINTS = ['#D3F0DC', '#CFE2FF', '#FFE6B0', '#FBD9D3', '#E6DBFB', '#CDEFF0'];

function initialsOf(name: string): string {
  const letters = name.split(' ').flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  const initials = letters.length > 0 ? letters.slice(0, 2) : Array.from(name).slice(0, 1);
  return initials.join('').toUpperCase();
}

/** The initials lie under the photo, so they show until it has loaded, and offline. */
export function Avatar({ runner, size = 40 }: { runner: Runner; size?: number }): ReactNode {
  const { serverUrl } = useServices().devices;
  const backgroundColor = TINTS[parseInt(runner.id.slice(-4), 16) % TINTS.length];
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Text allowFontScaling={false} style={[styles.initials, { fontSize: size * 0.39 }]}>
        {initialsOf(runner.displayName)}
      </Text>
      {runner.avatarUrl && (
        <Image
          source={serverUrl + runner.avatarUrl}
          recyclingKey={runner.id}
          alt=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: radius.round,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  initials: { fontFamily: fonts.bold, color: palettes.light.text },
});
