import { createPhoneDevices } from '@/src/devices/native';
import { defineLocationTask } from '@/src/devices/native/locationTask';
import { startServices } from '@/src/services';
import { startApp } from '@/src/startApp';
import { addLoginsToDevMenu } from './devMenu';
import { createNotifeePush } from './notifeePush';
import { serverUrl } from './serverUrl';

const services = startServices({
  ...createPhoneDevices(serverUrl),
  createPushGateway: createNotifeePush,
});

defineLocationTask(services.recorder.receive);
addLoginsToDevMenu(services);
startApp(services);
