import type { LiveFigures, Palette } from '@lamppost/core';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { goBack } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useHomePath } from '@/src/account/useHomePath';
import { useCheckIn } from '@/src/runs/useCheckIn';
import type { OpenRun } from '@/src/services/runs/recording';

const GPS_STATES = {
  searching: { text: 'Finding GPS', tone: 'muted' },
  good: { text: 'GPS good', tone: 'success' },
  weak: { text: 'GPS weak', tone: 'accent' },
  lost: { text: 'GPS lost', tone: 'danger' },
} satisfies Record<LiveFigures['gps'], { text: string; tone: keyof Palette }>;

interface LiveHeaderProps {
  run: OpenRun;
  figures: LiveFigures;
}

function CheckInChip({ run, figures }: LiveHeaderProps): ReactNode {
  const checkIn = useCheckIn(run, figures.checkInFix);
  if (checkIn?.station) return <Chip icon={MapPin} tone="accent" label={checkIn.station.name} />;
  if (figures.checkInOpen || !checkIn)
    return <Chip icon={MapPin} tone="muted" label="Checking in…" />;
  return <Chip icon={MapPinOff} tone="muted" label="No station" />;
}

export function LiveHeader({ run, figures }: LiveHeaderProps): ReactNode {
  const { text, tone } = GPS_STATES[figures.gps];
  const hasMap = useHomePath() === '/';
  return (
    <Row gap="sm">
      {hasMap && <IconButton icon={ArrowLeft} label="Back" onPress={goBack} />}
      <Column fill role="status" aria-label="Check-in">
        <CheckInChip run={run} figures={figures} />
      </Column>
      <Text variant="smallStrong" tone={tone} aria-live="polite">
        {text}
      </Text>
    </Row>
  );
}
