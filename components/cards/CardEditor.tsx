import { useRef, useState, type ReactNode } from 'react';
import type { View } from 'react-native';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import {
  BOTTOM_LEFT,
  LAYOUTS,
  type CardDesign,
  type CardLayout,
  type CardRun,
} from '@/src/cards/design';
import { useBackdrop } from '@/src/cards/useBackdrop';
import { useCardExport } from '@/src/cards/useCardExport';
import { BackdropButtons } from './BackdropButtons';
import { CardPreview } from './CardPreview';
import { CardPrint } from './CardPrint';
import { ExportBar } from './ExportBar';
import { StoredCards } from './StoredCards';

function describeRoute({ run: { maskedRoute }, layout }: CardDesign): string {
  if (layout === 'strip' || maskedRoute?.length === 0) return 'No route is shown.';
  return maskedRoute ? 'Start and end stay hidden.' : 'The route shows once the run uploads.';
}

export function CardEditor({ run }: { run: CardRun }): ReactNode {
  const [layout, setLayout] = useState<CardLayout>('bold');
  const [place, setPlace] = useState(BOTTOM_LEFT);
  const design = { run, layout, place };
  const print = useRef<View>(null);
  const backdrop = useBackdrop();
  const exporting = useCardExport(design, print);

  return (
    <>
      <Screen title="Run card" footer={<ExportBar backdrop={backdrop} exporting={exporting} />}>
        <Column gap="sm">
          <CardPreview design={design} media={backdrop.media} onPlace={setPlace} />
          <Text variant="small" tone="muted" centered>
            Drag the stats into place. {describeRoute(design)}
          </Text>
        </Column>
        <Column gap="sm">
          <Segmented label="Layout" choices={[...LAYOUTS]} value={layout} onChange={setLayout} />
          <BackdropButtons backdrop={backdrop} />
        </Column>
        <StoredCards runId={run.id} />
      </Screen>
      <CardPrint ref={print} design={design} backdrop={backdrop} />
    </>
  );
}
