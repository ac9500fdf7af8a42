import axios from 'axios';
import type { FilesDevice } from '@/src/devices/files';

const cached = new Set<string>();

export const cachedFiles = (): string[] => [...cached];

/** Puts a blob in the pretend phone's cache, and returns its URI. */
export function cacheFile(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  cached.add(uri);
  return uri;
}

export const files: FilesDevice = {
  async upload(uri, { url, headers, signal, onProgress }) {
    const { status, data } = await axios.post<string>(url, await (await fetch(uri)).blob(), {
      headers,
      signal,
      responseType: 'text',
      validateStatus: null,
      onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    });
    return { status, body: data };
  },

  async download(_name, { url, headers, signal, onProgress }) {
    const { data } = await axios.get<Blob>(url, {
      headers,
      signal,
      responseType: 'blob',
      onDownloadProgress: ({ progress = 0 }) => onProgress?.(progress),
    });
    return cacheFile(data);
  },

  remove(uri) {
    if (cached.delete(uri)) URL.revokeObjectURL(uri);
  },

  clear() {
    cached.forEach(files.remove);
    return Promise.resolve();
  },
};
