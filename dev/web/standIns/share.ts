import { createStore } from 'zustand/vanilla';
import type { ShareSheet } from '@/src/devices/share';

export type Shared = { text: string } | { uri: string; mimeType: string };

export const lastShared = createStore<Shared | null>(() => null);

const receive = (shared: Shared): Promise<void> =>
  Promise.resolve(lastShared.setState(shared, true));

export const share: ShareSheet = {
  shareText: (text) => receive({ text }),
  shareFile: (uri, mimeType) => receive({ uri, mimeType }),
};
