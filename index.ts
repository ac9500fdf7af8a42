import Constants from 'expo-constants';
import { createPhoneDevices } from '@/src/devices/native';
import { defineLocationTask } from '@/src/devices/native/locationTask';
import { startServices } from '@/src/services';
import { startApp } from '@/src/startApp';

const { serverUrl } = Constants.expoConfig?.extra as { serverUrl: string };
const services = startServices(createPhoneDevices(serverUrl));

defineLocationTask(services.recorder.receive);
startApp(services);
