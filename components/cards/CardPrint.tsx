import { CARD_PX, palettes } from '@lamppost/core';
import type { ReactNode, Ref } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { CardDesign } from '@/src/cards/design';
import type { Backdrop } from '@/src/cards/useBackdrop';
import { CardStats } from './CardStats';
import { Overlay } from './Overlay';
import { CARD_UNITS } from './parts';

interface CardPrintProps {
  design: CardDesign;
  backdrop: Backdrop;
  ref: Ref<View>;
}

/**
 * The card that is captured: beside the screen, and one screen pixel to each of the PNG's, so that
 * it is as sharp from a small phone as from a large one. For a video it is the overlay alone.
 */
export function CardPrint({
  design,
  backdrop: { media, photoEvents },
  ref,
}: CardPrintProps): ReactNode {
  const { scale } = useWindowDimensions();
  const size = { width: CARD_PX.width / scale, height: CARD_PX.height / scale };
  const unit = size.width / CARD_UNITS;

  return (
    <View aria-hidden style={styles.aside}>
      <View ref={ref} collapsable={false} style={size}>
        {media?.kind === 'photo' && (
          <Image
            key={media.uri}
            source={{ uri: media.uri }}
            fadeDuration={0}
            style={[StyleSheet.absoluteFill, styles.photo]}
            {...photoEvents}
          />
        )}
        <Overlay layout={design.layout} place={design.place} unit={unit}>
          <CardStats run={design.run} layout={design.layout} unit={unit} />
        </Overlay>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  aside: { position: 'absolute', right: '100%', bottom: 0 },
  photo: { backgroundColor: palettes.dark.border },
});
