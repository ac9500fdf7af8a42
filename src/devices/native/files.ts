import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { FilesDevice } from '../files';

export const files: FilesDevice = {
  upload: (uri, { url, headers, signal, onProgress }) =>
    new File(uri).upload(url, {
      headers,
      signal,
      // A background session would wait for a connection instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
    }),

  async download(name, { url, headers, signal, onProgress }) {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, name), {
      headers,
      signal,
      idempotent: true,
      onProgress({ bytesWritten, totalBytes }) {
        if (totalBytes > 0) onProgress?.(bytesWritten / totalBytes);
      },
    });
    return file.uri;
  },

  remove(uri) {
    // Android's picker hands over the runner's original when it cannot tell a file's type.
    if (!uri.startsWith(Paths.cache.uri)) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },

  async clear() {
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
    for (const entry of Paths.cache.list()) {
      try {
        entry.delete();
      } catch {
        // The system keeps entries of its own here, which an app may not remove.
      }
    }
  },
};
