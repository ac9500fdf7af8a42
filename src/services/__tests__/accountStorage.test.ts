import { memoryStorage } from '@/dev/testing/memoryStorage';
import { wipeableFiles } from '../account/wipeableFiles';
import { createAccountStorage } from '../accountStorage';

const aMoment = () => new Promise((resume) => setTimeout(resume, 5));

test('a write that is under way cannot outlast the wipe', async () => {
  const keyValue = memoryStorage();
  const setItem = (key, value) => aMoment().then(() => keyValue.setItem(key, value));
  const storage = createAccountStorage({ keyValue: { ...keyValue, setItem } });
  await Promise.all([
    storage.write('mia', 'feed', 1),
    storage.write('jon', 'feed', 2),
    storage.wipe('mia'),
  ]);
  expect(await keyValue.getAllKeys()).toEqual(['account/jon/feed']);
});

test('a wipe stops a download, and empties the cache only once it has let go of its file', async () => {
  const storage = createAccountStorage({ keyValue: memoryStorage() });
  const cache = new Set();
  const files = wipeableFiles(
    {
      clear: async () => cache.clear(),
      async download(name, { signal }) {
        await new Promise((stopped) => signal.addEventListener('abort', stopped)).then(aMoment);
        cache.add(name);
        throw new Error('Aborted');
      },
    },
    storage,
  );
  await Promise.all([
    expect(files.download('data.zip', {})).rejects.toThrow('Aborted'),
    storage.wipe('mia'),
  ]);
  expect(cache.size).toBe(0);
});
