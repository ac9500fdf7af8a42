import { formatDuration, formatKm, formatPace, palettes } from '@lamppost/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { CardLayout, CardRun } from '@/src/cards/design';
import { Figure, Pen, RouteLine, Signature, Words, type Reading } from './parts';

const { lamp, onLamp, background: night } = palettes.dark;

interface LayoutProps {
  run: CardRun;
  unit: number;
}

const readingsOf = (run: CardRun): [Reading, Reading, Reading] => [
  { label: 'Distance', value: formatKm(run.distanceM), measure: 'km' },
  { label: 'Time', value: formatDuration(run.movingTimeS) },
  { label: 'Pace', value: formatPace(run.avgPaceSPerKm), measure: '/km' },
];

function Bold({ run, unit }: LayoutProps): ReactNode {
  const [distance, time, pace] = readingsOf(run);
  return (
    <View style={{ padding: 4 * unit }}>
      <RouteLine route={run.maskedRoute} width={96} height={96} color={lamp} />
      <Figure {...distance} label={undefined} size={64} />
      <View style={{ flexDirection: 'row', gap: 20 * unit, marginBottom: 12 * unit }}>
        <Figure {...time} size={26} />
        <Figure {...pace} size={26} />
      </View>
      <Signature lamp={lamp} />
    </View>
  );
}

function Strip({ run, unit }: LayoutProps): ReactNode {
  const plate = { width: 328 * unit, padding: 14 * unit, gap: 10 * unit, borderRadius: 16 * unit };
  return (
    <View style={[plate, { backgroundColor: `${night}E0` }]}>
      <View style={{ flexDirection: 'row', alignItems: 'flex-start', gap: 12 * unit }}>
        <Words size={14} weight="bold" style={{ flex: 1 }}>
          {run.title}
        </Words>
        <Signature lamp={lamp} />
      </View>
      <View style={{ flexDirection: 'row', justifyContent: 'space-between' }}>
        {readingsOf(run).map((reading) => (
          <Figure key={reading.label} {...reading} size={22} />
        ))}
      </View>
    </View>
  );
}

function Ticket({ run, unit }: LayoutProps): ReactNode {
  const plate = {
    minWidth: 120 * unit,
    padding: 14 * unit,
    gap: 8 * unit,
    borderRadius: 16 * unit,
  };
  return (
    <View style={[plate, { backgroundColor: lamp }]}>
      <RouteLine route={run.maskedRoute} width={92} height={76} color={onLamp} />
      {readingsOf(run).map((reading) => (
        <Figure key={reading.label} {...reading} size={26} />
      ))}
      <Signature lamp={onLamp} />
    </View>
  );
}

const DRAWN_AS = {
  bold: { Layout: Bold, ink: 'white' },
  strip: { Layout: Strip, ink: 'white' },
  ticket: { Layout: Ticket, ink: onLamp },
};

export const CardStats = memo(function CardStats({
  layout,
  ...props
}: LayoutProps & { layout: CardLayout }): ReactNode {
  const { Layout, ink } = DRAWN_AS[layout];
  return (
    <Pen value={{ unit: props.unit, ink }}>
      <Layout {...props} />
    </Pen>
  );
});
