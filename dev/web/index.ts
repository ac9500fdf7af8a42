import '@expo/metro-runtime';
import { startServices } from '@/src/services';
import { startApp } from '@/src/startApp';
import { exposeControls } from './controls';
import { becomeOnlyTab } from './onlyTab';
import { showPanel } from './panel/showPanel';
import { previewDevices } from './standIns';
import { followDevServer } from './standIns/clock';
import { defineLocationTask } from './standIns/locationUpdates';

async function startPreview(): Promise<void> {
  await becomeOnlyTab();
  await followDevServer();
  const services = startServices(previewDevices);
  defineLocationTask(services.recorder.receive);
  startApp(services);
  showPanel(services);
  exposeControls(services);
}

void startPreview();
