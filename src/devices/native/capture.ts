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

  // It lies in a temporary or external folder, which wiping the app's cache would miss.
  const file = new File(scheme + shot);
  const cached = new File(Paths.cache, file.name);
  await file.move(cached);
  return cached.uri;
};
