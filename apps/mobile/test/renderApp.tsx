import { render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import { DEFAULT_TIMING, type Timing } from '../src/services/timing';
import type { TestApi, TestUser } from './createTestApi';
import { createFakeAdapters, type FakeAdapters } from './fakes/fakeAdapters';
import { startServices, TEST_TIMING } from './startServices';

interface AppOptions {
  user?: TestUser;
  adapters?: FakeAdapters;
  timing?: Timing;
}

/** The first render of a file loads modules, which can block a busy machine for longer than the app's own timeout. */
const APP_TIMING: Timing = { ...DEFAULT_TIMING, requestTimeoutMs: TEST_TIMING.requestTimeoutMs };

/** Returns a phone on which `user` has signed in earlier. */
export async function createSignedInAdapters(api: TestApi, user: TestUser): Promise<FakeAdapters> {
  const adapters = createFakeAdapters(api.url);
  const services = await startServices(adapters);
  await services.session.signIn(user.token);
  await services.stop();
  return adapters;
}

/** Mounts the whole app: signed in as `user`, signed out without one, or on the prepared phone `adapters`. */
export async function renderApp(api: TestApi, options: AppOptions = {}) {
  const { user, timing = APP_TIMING } = options;
  const adapters = options.adapters ?? (user ? await createSignedInAdapters(api, user) : createFakeAdapters(api.url));
  render(<App adapters={adapters} timing={timing} />);

  /** Ends the app and starts it again on the same phone. */
  async function restartApp() {
    await screen.unmountAsync();
    // The fake storage saves within microtasks.
    await new Promise(setImmediate);
    render(<App adapters={adapters} timing={timing} />);
  }

  return { adapters, network: adapters.network, restartApp };
}
