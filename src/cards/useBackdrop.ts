import {
  ApiError,
  checkVideoLength,
  MAX_VIDEO_BYTES,
  MAX_VIDEO_S,
  SECOND_MS,
} from '@lamppost/core';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useAbout } from '@/src/account/useAbout';
import type { PickedMedia, PickRequest } from '@/src/devices/picker';
import { useServices } from '@/src/hooks/useServices';
import { showFailure, showToast } from '@/src/store/toastStore';

/** Android's camera takes either a photo or a video, and has to be told which. */
type BackdropSource = 'library' | 'photoCamera' | 'videoCamera';

/** The photo or video under the stats. */
export interface Backdrop {
  media: PickedMedia | null;
  /** A photo has to load before it can be captured. */
  isReady: boolean;
  offersVideo: boolean;
  pick: (source: BackdropSource) => void;
  photoEvents: { onLoad: () => void; onError: () => void };
}

// The server checks again, but only after a long upload.
function checkVideo({ durationMs, bytes }: PickedMedia): void {
  checkVideoLength((durationMs ?? 0) / SECOND_MS);
  if ((bytes ?? 0) > MAX_VIDEO_BYTES) {
    throw new ApiError(
      'tooLarge',
      `This video is over ${MAX_VIDEO_BYTES / 1e6} MB. Trim it, or pick another.`,
    );
  }
}

export function useBackdrop(): Backdrop {
  const { picker, files, openSystemSettings } = useServices().devices;
  const offersVideo = useAbout().data?.offers.videoCards ?? false;
  const [media, setMedia] = useState<PickedMedia | null>(null);
  const [loadedUri, setLoadedUri] = useState<string>();
  const uri = media?.uri;

  // The picker makes a copy of each pick, and one that was replaced may still be uploading.
  const [copies] = useState(() => new Set<string>());
  useEffect(() => () => copies.forEach((copy) => files.remove(copy)), [copies, files]);

  const requests: Record<BackdropSource, PickRequest> = {
    library: { source: 'library', kinds: offersVideo ? ['photo', 'video'] : ['photo'] },
    photoCamera: { source: 'camera', kinds: ['photo'] },
    videoCamera: { source: 'camera', kinds: ['video'], maxRecordingS: MAX_VIDEO_S },
  };

  const { mutate: pick } = useMutation({
    async mutationFn(source: BackdropSource) {
      const picked = await picker.pick(requests[source]);
      if (picked === 'cameraDenied') {
        const onPress = (): void => void openSystemSettings();
        showToast('Lamppost isn’t allowed to use the camera.', { label: 'Settings', onPress });
      }
      if (typeof picked === 'string') return;
      copies.add(picked.uri);
      if (picked.kind === 'video') checkVideo(picked);
      setMedia(picked);
    },
    onError: showFailure,
  });

  const onLoad = useCallback(() => setLoadedUri(uri), [uri]);
  const onError = useCallback(() => {
    setMedia(null);
    showFailure(new ApiError('unsupported', 'This photo can’t be opened. Pick another.'));
  }, []);

  const isReady = media !== null && (media.kind === 'video' || loadedUri === uri);
  return { media, isReady, offersVideo, pick, photoEvents: { onLoad, onError } };
}
