import { CARD_FORMATS } from '@lamppost/core';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import type { PickedMedia } from '@/src/devices/picker';
import { useLeaveGuard } from '@/src/hooks/useLeaveGuard';
import { useServices } from '@/src/hooks/useServices';
import type { VideoProgress } from '@/src/services/cards/videoCard';
import { showToast } from '@/src/store/toastStore';
import type { CardDesign } from './design';
import { useCardFile } from './useCardFile';

interface Order {
  media: PickedMedia;
  to: 'shareSheet' | 'photos';
}

export interface CardExport {
  start: (order: Order) => void;
  cancel: () => void;
  underWayTo: Order['to'] | null;
  progress: VideoProgress | null;
  /** The last failure, if it was about this photo or video. */
  errorOf: (media: PickedMedia) => Error | null;
}

export function useCardExport(design: CardDesign, print: RefObject<View | null>): CardExport {
  const { share, cards, openSystemSettings } = useServices().devices;
  const { make, progress } = useCardFile(design, print);
  const attempt = useRef<AbortController>(null);

  async function save(uri: string): Promise<void> {
    const onPress = (): void => void openSystemSettings();
    if ((await cards.saveToPhotos(uri)) === 'saved') showToast('Saved to your photos');
    else showToast('Lamppost isn’t allowed to add to your photos.', { label: 'Settings', onPress });
  }

  const { mutate, reset, variables, isPending, error } = useMutation({
    async mutationFn({ media, to }: Order) {
      attempt.current = new AbortController();
      const { signal } = attempt.current;
      const uri = await make(media, signal);
      if (signal.aborted) return;
      await (to === 'photos' ? save(uri) : share.shareFile(uri, CARD_FORMATS[media.kind].mimeType));
    },
  });

  const cancel = useCallback(() => {
    attempt.current?.abort();
    reset();
  }, [reset]);
  useEffect(() => cancel, [cancel]);
  const isMakingVideo = isPending && progress !== null;
  useLeaveGuard(isMakingVideo, 'Discard this video card?');

  return {
    start: mutate,
    cancel,
    underWayTo: isPending ? variables.to : null,
    progress: isMakingVideo ? progress : null,
    errorOf: (media) => (variables?.media === media ? error : null),
  };
}
