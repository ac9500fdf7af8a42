import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '@/src/devices/storage';
import { showToast } from '@/src/store/toastStore';
import { phoneState } from './phoneState';

export const online = phoneState<boolean>('online', true);

export const foreground = createStore<boolean>(() => true);

/** Changes something as the system settings would: while the app is in the background. */
export function inSystemSettings(change: () => void): void {
  foreground.setState(false);
  change();
  foreground.setState(true);
}

export function openSystemSettings(): Promise<void> {
  showToast('A phone would open its settings. Here, use the panel.');
  return Promise.resolve();
}

export function browserStorage(prefix: string): KeyValueStorage {
  return {
    getItem: (key) => Promise.resolve(localStorage.getItem(prefix + key)),
    setItem: (key, value) => Promise.resolve(localStorage.setItem(prefix + key, value)),
    removeItem: (key) => Promise.resolve(localStorage.removeItem(prefix + key)),
    getAllKeys: () =>
      Promise.resolve(
        Object.keys(localStorage)
          .filter((key) => key.startsWith(prefix))
          .map((key) => key.slice(prefix.length)),
      ),
  };
}
