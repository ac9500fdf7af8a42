import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { Observable } from '../observable';

export function observeForeground(): Observable<boolean> {
  const foreground = createStore<boolean>(() => AppState.currentState !== 'background');
  AppState.addEventListener('change', (state) => foreground.setState(state !== 'background'));
  return foreground;
}
