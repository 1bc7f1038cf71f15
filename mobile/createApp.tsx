import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType, ReactNode } from 'react';
import * as z from 'zod';
import { Providers } from '@/components/root/Providers';
import { Routes } from '@/components/Routes';
import type { Services } from '@/services';
import { createStore } from '@/store';

/** The whole app. `overlay` is for a service that draws above it, such as a payment sheet. */
export function createApp(services: Services, overlay?: ReactNode): ComponentType {
  // Zod would compile its parsers with `eval`, which the web app's security policy forbids.
  z.config({ jitless: true });
  void preventAutoHideAsync();
  const store = createStore(services);

  return function App(): ReactNode {
    return (
      <Providers services={services} store={store}>
        <Routes />
        {overlay}
      </Providers>
    );
  };
}
