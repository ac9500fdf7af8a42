import { placeAfterDrag, type StatsPlace } from '@lamppost/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { CardDesign } from '@/src/cards/design';
import { CardStats } from './CardStats';
import { MARGIN_UNITS, Overlay } from './Overlay';
import { CARD_UNITS } from './parts';

const STEP = 40;

/** For those who cannot drag. */
const NUDGES = [
  { name: 'up', label: 'Move up', x: 0, y: -STEP },
  { name: 'down', label: 'Move down', x: 0, y: STEP },
  { name: 'left', label: 'Move left', x: -STEP, y: 0 },
  { name: 'right', label: 'Move right', x: STEP, y: 0 },
];

const AT_REST = { x: 0, y: 0 };

interface MovableStatsProps {
  design: CardDesign;
  card: { width: number; height: number };
  onPlace: (place: StatsPlace) => void;
}

export function MovableStats({
  design: { run, layout, place },
  card,
  onPlace,
}: MovableStatsProps): ReactNode {
  const [stats, setStats] = useState({ width: 0, height: 0 });
  const [drag, setDrag] = useState(AT_REST);
  const unit = card.width / CARD_UNITS;
  const margins = 2 * MARGIN_UNITS * unit;
  const room = {
    width: card.width - margins - stats.width,
    height: card.height - margins - stats.height,
  };

  const pan = Gesture.Pan()
    .runOnJS(true)
    // At once, before the screen takes the touch for scrolling.
    .minDistance(0)
    .onUpdate(({ translationX: x, translationY: y }) => setDrag({ x, y }))
    .onEnd(({ translationX: x, translationY: y }) => {
      onPlace(placeAfterDrag(place, { x, y }, room));
      setDrag(AT_REST);
    });

  return (
    <Overlay layout={layout} place={placeAfterDrag(place, drag, room)} unit={unit}>
      <GestureDetector gesture={pan}>
        <View
          accessible
          role="figure"
          accessibilityActions={NUDGES.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) => {
            const nudge = NUDGES.find(({ name }) => name === nativeEvent.actionName);
            onPlace(placeAfterDrag(place, nudge ?? AT_REST, room));
          }}
          onLayout={({ nativeEvent }) => setStats(nativeEvent.layout)}
        >
          <CardStats run={run} layout={layout} unit={unit} />
        </View>
      </GestureDetector>
    </Overlay>
  );
}
