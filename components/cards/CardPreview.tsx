import { CARD_PX, palettes } from '@lamppost/core';
import type { ReactNode } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { CardDesign } from '@/src/cards/design';
import type { PickedMedia } from '@/src/devices/picker';
import { useServices } from '@/src/hooks/useServices';
import { radius, space } from '@/src/theme';
import { MovableStats } from './MovableStats';

const SHAPE = CARD_PX.width / CARD_PX.height;
/** The header, the layouts and the main action stay in view with the card. */
const CONTROLS_HEIGHT = 340;
const LEAST_WIDTH = 200;

interface CardPreviewProps {
  design: CardDesign;
  media: PickedMedia | null;
  onPlace: (place: CardDesign['place']) => void;
}

export function CardPreview({ design, media, onPlace }: CardPreviewProps): ReactNode {
  const { VideoLoop } = useServices().devices.cards;
  const screen = useWindowDimensions();
  const fitting = Math.min(
    screen.width - 2 * space.gutter,
    (screen.height - CONTROLS_HEIGHT) * SHAPE,
  );
  const width = Math.max(LEAST_WIDTH, fitting);
  const size = { width, height: width / SHAPE };

  return (
    <View role="group" aria-label="Card preview" style={[styles.card, size]}>
      {media?.kind === 'photo' && (
        <Image source={{ uri: media.uri }} style={StyleSheet.absoluteFill} />
      )}
      {media?.kind === 'video' && <VideoLoop uri={media.uri} />}
      <MovableStats design={design} card={size} onPlace={onPlace} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: palettes.dark.border,
  },
});
