import { File, Paths } from 'expo-file-system';
import { files } from '../files';

// The file system is the library's own, on its stand-in for a disk.
jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

function written(file: File) {
  file.write('content');
  return file;
}

afterEach(async () => {
  jest.restoreAllMocks();
  await files.clear();
});

test('an upload does not wait for a connection, and hands on progress and a refusal', async () => {
  const upload = jest.spyOn(File.prototype, 'upload').mockImplementation(async (_url, options) => {
    options.onProgress({ bytesSent: 5, totalBytes: 20 });
    return { status: 413, body: 'too large', headers: {} };
  });
  const [headers, onProgress] = [{ authorization: 'Bearer token' }, jest.fn()];

  const answer = await files.upload('file:///clip.mov', { url: '/video', headers, onProgress });
  expect(answer).toMatchObject({ status: 413, body: 'too large' });
  expect(upload.mock.lastCall).toMatchObject(['/video', { headers, sessionType: 'foreground' }]);
  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

test('a download replaces an earlier copy, and reports no progress of an unknown length', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, { uri }, options) => {
    if (!options?.idempotent) throw new Error('Destination already exists');
    options.onProgress({ bytesWritten: 5, totalBytes: -1 });
    options.onProgress({ bytesWritten: 5, totalBytes: 10 });
    return new File(uri);
  });

  const onProgress = jest.fn();
  expect(await files.download('data.zip', { url: '/export', headers: {}, onProgress })).toBe(
    `${Paths.cache.uri}data.zip`,
  );
  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

test('removing takes a copy in the cache, also twice, and never an original', () => {
  const copy = written(new File(Paths.cache, 'clip.mov'));
  const original = written(new File(Paths.document, 'clip.mov'));
  for (const { uri } of [copy, copy, original]) files.remove(uri);
  expect([copy.exists, original.exists]).toEqual([false, true]);
});

test('clearing goes on past an entry that the system protects', async () => {
  const entries = ['system', 'own'].map((name) => written(new File(Paths.cache, name)));
  jest.spyOn(File.prototype, 'delete').mockImplementationOnce(() => {
    throw new Error('Operation not permitted');
  });

  await files.clear();
  expect(entries.map(({ exists }) => exists)).toEqual([true, false]);
});
