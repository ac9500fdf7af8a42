import { Pedometer } from 'expo-sensors';
import { Platform } from 'react-native';
import type { StepsDevice } from '../steps';
import { toPermission } from './permission';

async function countBetween(from: number, to: number): Promise<number> {
  return (await Pedometer.getStepCountAsync(new Date(from), new Date(to))).steps;
}

export function createSteps(): StepsDevice {
  return {
    access: async () =>
      (await Pedometer.isAvailableAsync())
        ? toPermission(await Pedometer.getPermissionsAsync())
        : 'unsupported',
    requestAccess: async () => toPermission(await Pedometer.requestPermissionsAsync()),
    countBetween: Platform.OS === 'ios' ? countBetween : null,

    watch(listener) {
      const subscription = Pedometer.watchStepCount(({ steps }) => listener(steps));
      return () => subscription.remove();
    },
  };
}
