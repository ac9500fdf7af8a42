import { createPhoneDevices } from '@/src/devices/native';
import { startServices } from '@/src/services';
import { startApp } from '@/src/startApp';
import { addLoginsToDevMenu } from './devMenu';
import { createNotifeePush } from './notifeePush';
import { serverUrl } from './serverUrl';

const services = startServices({
  ...createPhoneDevices(serverUrl),
  createPushGateway: createNotifeePush,
});

addLoginsToDevMenu(services);
startApp(services);
