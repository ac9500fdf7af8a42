import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useServices } from '@/src/hooks/useServices';
import type { HrSensor } from '@/src/services/sensors/pairing';
import type { Pulse } from '@/src/services/sensors/strapLink';
import { askFirst } from '@/src/store/dialogStore';
import { showFailure } from '@/src/store/toastStore';

export function usePairedSensor(): HrSensor | null {
  return useStore(useServices().sensors.heartRate.sensor);
}

/** Keeps the paired sensor connected while the runner can see its reading. */
export function usePulse(): Pulse {
  const { sensors, devices } = useServices();
  const { keepConnected, pulse } = sensors.heartRate;
  const isInFront = useStore(devices.foreground);
  useEffect(() => (isInFront ? keepConnected() : undefined), [isInFront, keepConnected]);
  return useStore(pulse);
}

export function usePair(): UseMutationResult<void, Error, HrSensor> {
  return useMutation({ mutationFn: useServices().sensors.heartRate.pair, onError: showFailure });
}

export function useForget({ name }: HrSensor): () => Promise<void> {
  const { forget } = useServices().sensors.heartRate;
  const { mutate } = useMutation({ mutationFn: forget, onError: showFailure });
  return async () => {
    const message = 'Your runs will have no heart rate until you pair a sensor again.';
    if (await askFirst({ title: `Forget ${name}?`, message, label: 'Forget sensor' })) mutate();
  };
}
