import Download from 'lucide-react-native/icons/download';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { Backdrop } from '@/src/cards/useBackdrop';
import type { CardExport } from '@/src/cards/useCardExport';
import type { VideoProgress } from '@/src/services/cards/videoCard';

const STEPS: Record<VideoProgress['step'], string> = {
  sending: 'Sending your video…',
  rendering: 'Adding your stats…',
  fetching: 'Fetching your card…',
};

function Making({ step, fraction, onCancel }: VideoProgress & { onCancel: () => void }): ReactNode {
  return (
    <Row gap="lg">
      <Column fill gap="sm">
        <Text variant="smallStrong" aria-live="polite">
          {STEPS[step]}
        </Text>
        <ProgressBar label={STEPS[step]} fraction={fraction} />
      </Column>
      <Button label="Cancel" variant="outline" onPress={onCancel} />
    </Row>
  );
}

interface ExportBarProps {
  backdrop: Backdrop;
  exporting: CardExport;
}

export function ExportBar({ backdrop, exporting }: ExportBarProps): ReactNode {
  const { media, isReady, offersVideo, pick } = backdrop;
  const { start, cancel, underWayTo, progress, errorOf } = exporting;
  if (progress) return <Making {...progress} onCancel={cancel} />;
  if (!media) {
    const label = offersVideo ? 'Choose a photo or video' : 'Choose a photo';
    return <Button label={label} onPress={() => pick('library')} />;
  }

  const disabled = !isReady || underWayTo !== null;
  return (
    <>
      <ErrorText error={errorOf(media)} />
      <Row gap="sm">
        <Button
          label="Save"
          aria-label="Save to photos"
          variant="outline"
          icon={Download}
          busy={underWayTo === 'photos'}
          disabled={disabled}
          onPress={() => start({ media, to: 'photos' })}
        />
        <Column fill>
          <Button
            label="Share"
            icon={Share}
            busy={underWayTo === 'shareSheet'}
            disabled={disabled}
            onPress={() => start({ media, to: 'shareSheet' })}
          />
        </Column>
      </Row>
    </>
  );
}
