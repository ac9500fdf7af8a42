import { CARD_PX } from '@lamppost/core';
import { Directory, File, Paths } from 'expo-file-system';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { capture } from '../capture';

// The file system is the library's own, on its stand-in for a disk.
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

afterEach(() => Paths.cache.list().forEach((entry) => entry.delete()));

// Android shoots into whichever cache has more room, and into the app's own when they tie.
test.each<[typeof Platform.OS, number, string]>([
  ['ios', 2, 'file:///tmp/'],
  ['ios', 3, 'file:///tmp/'],
  ['android', 1.5, 'file:///sdcard/cache/'],
  ['android', 2.625, Paths.cache.uri],
  ['android', 3.5, Paths.cache.uri],
])(
  'on %s at density %d, a shot in %s becomes a card of 1080 px in the cache',
  async (os, density, folder) => {
    jest.replaceProperty(Platform, 'OS', os);
    jest.spyOn(PixelRatio, 'get').mockReturnValue(density);
    new Directory(folder).create({ intermediates: true, idempotent: true });
    const shot = new File(folder, 'ReactNative-snapshot-image1.png');
    jest.mocked(captureRef).mockImplementation(async (_view, { width, height, format }) => {
      const toPixels = (size) => Math.trunc(os === 'ios' ? size * density : size);
      shot.write(`${format} ${toPixels(width)} × ${toPixels(height)}`);
      return os === 'ios' ? shot.uri.replace('file://', '') : shot.uri;
    });

    const card = new File(await capture({ current: {} }, CARD_PX));
    expect(await card.text()).toBe('png 1080 × 1350');
    expect(card.name).toMatch(/^run-card-\w{8}\.png$/);
    expect(Paths.cache.list().map(({ uri }) => uri)).toEqual([card.uri]);
    expect(shot.exists).toBe(false);
  },
);
