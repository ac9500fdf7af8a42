import { Asset, requestPermissionsAsync } from 'expo-media-library';
import type { CardDevices } from '../cards';

const WRITE_ONLY = true;

export const saveToPhotos: CardDevices['saveToPhotos'] = async (uri) => {
  if (!(await requestPermissionsAsync(WRITE_ONLY)).granted) return 'denied';
  await Asset.create(uri);
  return 'saved';
};
