import { messageOf } from '@lamppost/core';
import { create } from 'zustand';

export interface Toast {
  text: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

export const useShownToast = create<Toast | null>(() => null);

export function showToast(text: string, action?: Toast['action']): void {
  useShownToast.setState({ text, action }, true);
}

/** For a failure that has no field or form to stand beside. */
export function showFailure(error: Error): void {
  useShownToast.setState({ text: messageOf(error), isError: true }, true);
}

export function hideToast(): void {
  useShownToast.setState(null, true);
}
