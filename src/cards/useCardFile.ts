import { ApiError, CARD_PX } from '@lamppost/core';
import { useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import type { PickedMedia } from '@/src/devices/picker';
import { useServices } from '@/src/hooks/useServices';
import { STORED_CARDS_KEY } from '@/src/services/cards/cardOutbox';
import { makeVideoCard, type VideoProgress } from '@/src/services/cards/videoCard';
import type { CardDesign } from './design';

interface CardFile {
  /** Returns the URI of the PNG or MP4. An unchanged card is made and stored only once. */
  make: (media: PickedMedia, signal: AbortSignal) => Promise<string>;
  /** Null unless a video is being made. */
  progress: VideoProgress | null;
}

export function useCardFile(design: CardDesign, print: RefObject<View | null>): CardFile {
  const { api, devices, cardOutbox, uploads, queryClient } = useServices();
  const [progress, setProgress] = useState<VideoProgress | null>(null);
  const last = useRef<{ recipe: string; uri: string }>(null);
  const runId = design.run.id;

  async function makeAnew(media: PickedMedia, signal: AbortSignal): Promise<string> {
    const png = await devices.cards.capture(print, CARD_PX);
    if (media.kind === 'photo') {
      await cardOutbox.add(runId, png);
      return png;
    }
    try {
      if (uploads.pending.getState().some(({ id }) => id === runId)) {
        throw new ApiError(
          'conflict',
          'A video card has to wait until this run uploads. A photo works now.',
        );
      }
      setProgress({ step: 'sending', fraction: 0 });
      const order = { id: devices.randomId(), runId, videoUri: media.uri, overlayUri: png };
      return await makeVideoCard(api, { ...order, signal, onProgress: setProgress });
    } finally {
      devices.files.remove(png);
      setProgress(null);
      void queryClient.invalidateQueries({ queryKey: STORED_CARDS_KEY });
    }
  }

  async function make(media: PickedMedia, signal: AbortSignal): Promise<string> {
    const recipe = JSON.stringify([media.uri, design]);
    if (last.current?.recipe !== recipe)
      last.current = { recipe, uri: await makeAnew(media, signal) };
    return last.current.uri;
  }

  return { make, progress };
}
