import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Share } from 'react-native';
import { share } from '../share';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('a local file is shared with its type, and an address fails instead of passing for shared', async () => {
  const received: SharingOptions[] = [];
  jest.mocked(shareAsync).mockImplementation(async (url, options) => {
    if (!url.startsWith('file://')) throw new Error('Only local file URLs are supported');
    received.push(options);
  });

  await share.shareFile('file:///cache/card.mp4', 'video/mp4');
  await expect(share.shareFile('/cards/1/file', 'video/mp4')).rejects.toThrow('local');
  expect(received).toEqual([{ mimeType: 'video/mp4' }]);
});

test('a dismissed sheet ends like a used one', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });
  await expect(share.shareText('Run with me')).resolves.toBeUndefined();
  expect(Share.share).toHaveBeenCalledWith({ message: 'Run with me' });
});
