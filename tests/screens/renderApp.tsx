import { act, renderRouter } from 'expo-router/testing-library';
import type { PropsWithChildren } from 'react';
import { Platform } from 'react-native';

import type { Project } from '@/domain/model';
import { ServicesContext } from '@/services/ServicesContext';

import { createFakeAppLifecycle } from '../../dev/fakeAppLifecycle';
import { createFakeMediaProcessor } from '../../dev/fakeMediaProcessor';
import { createFakeServices, type FakeServices } from '../../dev/fakeServices';
import { storeProEntitlement, storeProjects } from '../createTestRuntime';

const platform = Platform.OS === 'android' ? 'android' : 'ios';

interface RenderAppOptions {
  url?: string;
  /** Stored before launch, with placeholder files for their takes and exports. */
  projects?: readonly Project[];
  /** Sets both the cached entitlement and the fake store's account. */
  isPro?: boolean;
  /** Runs after the state above is stored. */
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

async function launchApp(services: FakeServices, url = '/'): Promise<RenderedApp> {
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
    return launchApp(
      { ...services, mediaProcessor, appLifecycle: createFakeAppLifecycle(platform) },
      nextUrl,
    );
  }

  return { services, getPathname: view.getPathname, relaunchApp };
}

/** Renders the real routes on fake services, and resolves when the launch has finished. */
export async function renderApp({ url, projects = [], isPro = false, beforeLaunch }: RenderAppOptions = {}) {
  const services = createFakeServices({ platform });
  await storeProjects(services, projects);
  if (isPro) await storeProEntitlement(services);
  await beforeLaunch?.(services);
  return launchApp(services, url);
}
