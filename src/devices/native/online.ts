import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import type { Observable } from '../observable';

export function observeConnection(): Observable<boolean> {
  const online = createStore<boolean>(() => true);
  // On iOS, NetInfo would otherwise keep calling a Google server to test the connection.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => online.setState(isConnected !== false));
  return online;
}
