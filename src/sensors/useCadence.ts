import { SECOND_MS } from '@lamppost/core';
import { useStore } from 'zustand';
import type { MotionAccess } from '@/src/devices/steps';
import { useNow } from '@/src/hooks/useNow';
import { useServices } from '@/src/hooks/useServices';

export function useMotionAccess(): MotionAccess {
  return useStore(useServices().sensors.motion.access);
}

export function useCadence(): number | null {
  const { sensors, devices } = useServices();
  // The tick only redraws: steps must not be read at an earlier time than their own.
  useNow(SECOND_MS);
  return sensors.cadenceAt(devices.clock.now());
}
