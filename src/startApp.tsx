import { QueryClientProvider } from '@tanstack/react-query';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { ServicesContext } from './hooks/useServices';
import type { Services } from './services';

export function startApp(services: Services): void {
  const routes = require.context('../app', true, /\.tsx$/);

  function Lamppost(): ReactNode {
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={services.queryClient}>
          <ExpoRoot context={routes} />
        </QueryClientProvider>
      </ServicesContext>
    );
  }

  void preventAutoHideAsync();
  registerRootComponent(Lamppost);
}
