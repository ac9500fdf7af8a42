import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { CardDevices } from '../cards';

export const capture: CardDevices['capture'] = async (view, { width, height }) => {
  // iOS takes points and answers a bare path. Android takes pixels and answers a URI.
  const [unit, scheme] = Platform.OS === 'ios' ? [PixelRatio.get(), 'file://'] : [1, ''];
  const shot = await captureRef(view, {
    format: 'png',
    width: width / unit,
    height: height / unit,
  });

  // The shot may lie outside the cache, where a wipe would miss it. Inside, it needs another name
  // all the same: on Android, the library deletes the files that it named when the app shuts down.
  const cached = new File(Paths.cache, `run-card-${randomUUID().slice(0, 8)}.png`);
  await new File(scheme + shot).move(cached);
  return cached.uri;
};
