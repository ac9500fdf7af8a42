import { File, Paths, type DownloadOptions } from 'expo-file-system';
import { files } from '../files';

jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));
jest.mock('expo-file-system', () => ({
  File: Object.assign(jest.fn(), { downloadFileAsync: jest.fn() }),
  Paths: { cache: { list: jest.fn() } },
}));

test('a download replaces an earlier copy, and reports no progress of an unknown length', async () => {
  jest
    .mocked(File.downloadFileAsync)
    .mockImplementation(async (_url, _file, options?: DownloadOptions) => {
      if (!options?.idempotent) throw new Error('Destination already exists');
      options.onProgress({ bytesWritten: 5, totalBytes: -1 });
      options.onProgress({ bytesWritten: 5, totalBytes: 10 });
      return { uri: 'file:///cache/data.zip' };
    });

  const onProgress = jest.fn();
  expect(await files.download('data.zip', { url: '/export', headers: {}, onProgress })).toBe(
    'file:///cache/data.zip',
  );
  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

test('clearing goes on past an entry that the system protects', async () => {
  const own = { delete: jest.fn() };
  const systems = {
    delete() {
      throw new Error('Operation not permitted');
    },
  };
  jest.mocked(Paths.cache.list).mockReturnValue([systems, own]);

  await files.clear();
  expect(own.delete).toHaveBeenCalled();
});
