import { messageOf, SECOND_MS } from '@lamppost/core';
import { useSyncExternalStore } from 'react';

const SHOWN_MS = 5 * SECOND_MS;

interface Toast {
  text: string;
  isError: boolean;
}

const listeners = new Set<() => void>();
let shown: Toast | null = null;
let timer: number | undefined;

function setToast(toast: Toast | null): void {
  window.clearTimeout(timer);
  shown = toast;
  for (const listener of listeners) listener();
}

export function hideToast(): void {
  setToast(null);
}

export function showToast(text: string): void {
  setToast({ text, isError: false });
  timer = window.setTimeout(hideToast, SHOWN_MS);
}

/** Stays until it is closed. */
export function showFailure(error: Error): void {
  setToast({ text: messageOf(error), isError: true });
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export function useShownToast(): Toast | null {
  return useSyncExternalStore(
    subscribe,
    () => shown,
    () => null,
  );
}
