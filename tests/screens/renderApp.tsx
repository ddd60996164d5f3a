import { act, renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';

import { ServicesContext } from '@/services/ServicesContext';

import { createFakeAppLifecycle } from '../../dev/fakeAppLifecycle';
import { createFakeMediaProcessor } from '../../dev/fakeMediaProcessor';
import type { FakeServices } from '../../dev/fakeServices';
import { createStoredServices, type StoredDataOptions } from '../storedData';

const platform = Platform.OS === 'android' ? 'android' : 'ios';

export interface RenderAppOptions extends StoredDataOptions {
  url?: string;
  /** Runs after the data is stored. */
  beforeLaunch?: (services: FakeServices) => unknown;
}

interface RenderedApp {
  services: FakeServices;
  getPathname: () => string;
  /** Simulates process death and a new launch on the same storage. Held media calls never finish. */
  relaunchApp: (url?: string) => Promise<RenderedApp>;
}

/** Runs pending promises and `durationMs` of fake timers, such as a sheet's closing animation. */
export async function advanceTimers(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderRoutes(services: FakeServices, url = '/'): Promise<RenderedApp> {
  const view = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }: PropsWithChildren) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });
  await advanceTimers();

  function relaunchApp(nextUrl?: string) {
    view.unmount();
    const { fileStorage, generators } = services;
    const mediaProcessor = createFakeMediaProcessor({ fileStorage, createId: generators.createId });
    return renderRoutes(
      { ...services, mediaProcessor, appLifecycle: createFakeAppLifecycle(platform) },
      nextUrl,
    );
  }

  return { services, getPathname: view.getPathname, relaunchApp };
}

/** Renders the real routes on fake services, and resolves when the launch has finished. */
export async function renderApp({ url, beforeLaunch, ...storedData }: RenderAppOptions = {}) {
  const services = await createStoredServices(storedData, platform);
  await beforeLaunch?.(services);
  return renderRoutes(services, url);
}
