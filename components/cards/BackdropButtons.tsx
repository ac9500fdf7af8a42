import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import type { Backdrop } from '@/src/cards/useBackdrop';
import { space } from '@/src/theme';

const SOURCES = [
  { source: 'library', label: 'Library', icon: Images },
  { source: 'photoCamera', label: 'Photo', 'aria-label': 'Take a photo', icon: Camera },
  { source: 'videoCamera', label: 'Video', 'aria-label': 'Record a video', icon: Video },
] as const;

export function BackdropButtons({
  backdrop: { pick, offersVideo },
}: {
  backdrop: Backdrop;
}): ReactNode {
  const offered = SOURCES.filter(({ source }) => offersVideo || source !== 'videoCamera');
  return (
    <Row style={styles.row}>
      {offered.map(({ source, ...button }) => (
        <Button
          key={source}
          variant="outline"
          size="small"
          style={styles.button}
          onPress={() => pick(source)}
          {...button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap', gap: space.xs },
  button: { flexGrow: 1 },
});
