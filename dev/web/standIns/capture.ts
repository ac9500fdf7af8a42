import { captureRef } from 'react-native-view-shot';
import type { CardDevices } from '@/src/devices/cards';
import { cacheFile } from './files';

/** In a browser, view-shot paints white behind the view. Two grounds tell what is transparent. */
export const capture: CardDevices['capture'] = async (view, { width, height }) => {
  const { style } = view.current as HTMLElement;
  const canvas = new OffscreenCanvas(width, height);
  const paint = canvas.getContext('2d', { willReadFrequently: true });
  if (!paint) throw new Error('This browser cannot draw');

  const shootOn = async (ground: string): Promise<ImageData> => {
    style.backgroundColor = ground;
    const uri = await captureRef(view, { format: 'png', result: 'data-uri', width, height });
    paint.drawImage(await createImageBitmap(await (await fetch(uri)).blob()), 0, 0);
    return paint.getImageData(0, 0, width, height);
  };
  const { data: onWhite } = await shootOn('white');
  const shot = await shootOn('black');

  const { data } = shot;
  for (let red = 0; red < data.length; red += 4) {
    const alpha = 255 - (onWhite[red] ?? 0) + (data[red] ?? 0);
    for (let at = red; at < red + 3; at++) data[at] = ((data[at] ?? 0) * 255) / alpha;
    data[red + 3] = alpha;
  }
  paint.putImageData(shot, 0, 0);
  return cacheFile(await canvas.convertToBlob());
};
