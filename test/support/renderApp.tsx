import { act, render, waitFor } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { useSiteState } from '../../src/app';
import { createServices, type Services } from '../../src/app/createServices';
import type { AppSettings } from '../../src/config/AppSettings';
import { createSessionRecord } from '../../src/storage/sessionRecords';
import { RootNavigator } from '../../src/ui/navigation/RootNavigator';
import type { RootStackParamList } from '../../src/ui/navigation/routes';
import { ServicesRoot } from '../../src/ui/ServicesRoot';
import { createFakeAdapters, type FakeAdapters } from '../fakes/fakeAdapters';
import { FAKE_SERVER_ADDRESS, FakeBackend } from '../fakes/FakeBackend';

type TestRoute = {
  [Name in keyof RootStackParamList]: { name: Name; params?: RootStackParamList[Name] };
}[keyof RootStackParamList];

interface RenderOptions {
  readonly backend?: FakeBackend;
  /** Pass the adapters of an earlier render to simulate a restart with the same storage. */
  readonly adapters?: FakeAdapters;
  readonly settings?: Partial<AppSettings>;
  /** The phone's time at the start. The default is the real time. */
  readonly nowMs?: number;
  /** Whether to store a session before the start. The default is true. */
  readonly isSignedIn?: boolean;
  /** The screen to start on, above the Site picker and, if it has a `siteId`, that site's tabs. */
  readonly route?: TestRoute;
}

export interface RenderedApp {
  readonly backend: FakeBackend;
  readonly adapters: FakeAdapters;
  readonly services: Services;
}

async function prepareApp(options: RenderOptions): Promise<RenderedApp> {
  const { backend = new FakeBackend(), adapters = createFakeAdapters(backend), isSignedIn = true } = options;
  if (isSignedIn) {
    await createSessionRecord(adapters.secureStorage).write({
      ...backend.issueSession(),
      serverAddress: FAKE_SERVER_ADDRESS,
    });
  }
  const settings = { allowsCleartext: false, defaultServerAddress: FAKE_SERVER_ADDRESS, ...options.settings };
  return { backend, adapters, services: createServices(adapters, settings) };
}

/** Runs the fake timers for `durationMs`, and every promise that they resolve. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the whole app against the fake servers, under jest's fake timers. */
export async function renderApp(options: RenderOptions = {}): Promise<RenderedApp> {
  jest.useFakeTimers({ now: options.nowMs });
  const app = await prepareApp(options);
  const { route } = options;
  if (route) {
    const siteId = route.params && 'siteId' in route.params ? route.params.siteId : undefined;
    const siteRoutes = siteId && route.name !== 'Site' ? [{ name: 'Site', params: { siteId } }] : [];
    app.services.routeMemory.saveState(app.backend.data.user.id, {
      routes: [{ name: 'SitePicker' }, ...siteRoutes, route],
    });
  }
  render(
    <ServicesRoot services={app.services}>
      <RootNavigator />
    </ServicesRoot>,
  );
  await settleStartup();
  return app;
}

/** Renders `element` without navigation, signed in and with the backend's first site open and live. */
export async function renderInSite(element: ReactElement, options: RenderOptions = {}): Promise<RenderedApp> {
  jest.useFakeTimers({ now: options.nowMs });
  const app = await prepareApp(options);
  const { siteCache, siteSubscription, session } = app.services;
  render(
    <ServicesRoot services={app.services}>
      <LoadedSite>{element}</LoadedSite>
    </ServicesRoot>,
  );
  await waitFor(() => expect(session.store.getState().user).not.toBeNull());
  act(() => siteSubscription.openSite(app.backend.data.sites[0]?.id ?? ''));
  await waitFor(() => expect(siteCache.store.getState().tree).not.toBeNull());
  await settleStartup();
  return app;
}

function LoadedSite({ children }: { readonly children: ReactNode }): ReactNode {
  return useSiteState((state) => state.dashboard !== null) ? children : null;
}

/** Each step lets React commit before the next: the session, then the site, then its tags' subscription. */
async function settleStartup(): Promise<void> {
  for (let stepIndex = 0; stepIndex < 3; stepIndex += 1) await advanceTime(60);
}
