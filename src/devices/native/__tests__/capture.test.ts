import { CARD_PX } from '@lamppost/core';
import { PixelRatio, Platform } from 'react-native';
import { captureRef, type CaptureOptions } from 'react-native-view-shot';
import { capture } from '../capture';

const mockDisk = new Map<string, object>();

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((...parts) => ({
    uri: parts.join('/'),
    name: parts.at(-1).split('/').at(-1),
    async move({ uri }) {
      if (!mockDisk.has(this.uri)) throw new Error('No such file');
      mockDisk.set(uri, mockDisk.get(this.uri)).delete(this.uri);
    },
  })),
}));

afterEach(() => mockDisk.clear());

test.each([
  ['ios', 2],
  ['ios', 3],
  ['android', 1.5],
  ['android', 2.625],
  ['android', 3.5],
])(
  'on %s at density %d, a card is 1080 px wide and lies in the cache alone',
  async (os, density) => {
    jest.replaceProperty(Platform, 'OS', os);
    jest.spyOn(PixelRatio, 'get').mockReturnValue(density);
    jest
      .mocked(captureRef)
      .mockImplementation(async (_view, { width, height, format }: CaptureOptions) => {
        const toPixels = (size) => Math.trunc(os === 'ios' ? size * density : size);
        mockDisk.set(`file:///tmp/shot.${format}`, {
          width: toPixels(width),
          height: toPixels(height),
        });
        return `${os === 'ios' ? '' : 'file://'}/tmp/shot.${format}`;
      });

    expect(await capture({}, CARD_PX)).toBe('file:///cache/shot.png');
    expect([...mockDisk]).toEqual([['file:///cache/shot.png', { width: 1080, height: 1350 }]]);
  },
);
