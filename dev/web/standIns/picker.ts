import type { MediaPicker, PickedMedia } from '@/src/devices/picker';
import { cacheFile } from './files';

type Measures = Pick<PickedMedia, 'width' | 'height' | 'durationMs'>;

// What a phone's picker reports when it cannot read a file.
const UNKNOWN: Measures = { width: 0, height: 0, durationMs: null };

function chooseFile(accept: string): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

function measurePhoto(file: File): Promise<Measures> {
  return createImageBitmap(file).then(
    ({ width, height }) => ({ width, height, durationMs: null }),
    () => UNKNOWN,
  );
}

function measureVideo(src: string): Promise<Measures> {
  return new Promise((resolve) => {
    const video = Object.assign(document.createElement('video'), { src });
    video.onerror = () => resolve(UNKNOWN);
    video.onloadedmetadata = () =>
      resolve({
        width: video.videoWidth,
        height: video.videoHeight,
        durationMs: video.duration * 1000,
      });
  });
}

export const picker: MediaPicker = {
  async pick({ kinds }) {
    const file = await chooseFile(
      kinds.map((kind) => (kind === 'photo' ? 'image/*' : 'video/*')).join(),
    );
    if (!file) return 'canceled';
    const uri = cacheFile(file);
    const kind = file.type.startsWith('video/') ? 'video' : 'photo';
    return {
      kind,
      uri,
      bytes: file.size,
      ...(await (kind === 'video' ? measureVideo(uri) : measurePhoto(file))),
    };
  },
};
