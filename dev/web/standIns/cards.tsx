import type { CardDevices } from '@/src/devices/cards';
import { capture } from './capture';

export const cards: CardDevices = {
  capture,

  saveToPhotos(href) {
    Object.assign(document.createElement('a'), { href, download: 'run-card' }).click();
    return Promise.resolve('saved');
  },

  VideoLoop: ({ uri }) => (
    <video
      src={uri}
      autoPlay
      loop
      muted
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
    />
  ),
};
