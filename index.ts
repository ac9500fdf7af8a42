import Constants from 'expo-constants';
import { createPhoneDevices } from '@/src/devices/native';
import { startServices } from '@/src/services';
import { startApp } from '@/src/startApp';

const { serverUrl } = Constants.expoConfig?.extra as { serverUrl: string };
const services = startServices(createPhoneDevices(serverUrl));

startApp(services);
