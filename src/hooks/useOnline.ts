import { useStore } from 'zustand';
import { useServices } from './useServices';

export function useOnline(): boolean {
  return useStore(useServices().devices.online);
}
