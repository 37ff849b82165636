import { render, screen } from '@testing-library/react-native';
import { App } from '../src/App';
import type { TestApi, TestUser } from './createTestApi';
import { createFakeAdapters, type FakeAdapters } from './fakes/fakeAdapters';
import { startServices } from './startServices';

/** Returns a phone on which `user` has signed in earlier. */
export async function createSignedInAdapters(api: TestApi, user: TestUser): Promise<FakeAdapters> {
  const adapters = createFakeAdapters(api.url);
  const services = await startServices(adapters);
  await services.session.signIn(user.token);
  await services.stop();
  return adapters;
}

/** Mounts the whole app: signed in as `user`, signed out without one, or on the prepared phone `adapters`. */
export async function renderApp(api: TestApi, options: { user?: TestUser; adapters?: FakeAdapters } = {}) {
  const { user } = options;
  const adapters = options.adapters ?? (user ? await createSignedInAdapters(api, user) : createFakeAdapters(api.url));
  render(<App adapters={adapters} />);

  /** Ends the app and starts it again on the same phone. */
  async function restartApp() {
    await screen.unmountAsync();
    // The fake storage saves within microtasks.
    await new Promise(setImmediate);
    render(<App adapters={adapters} />);
  }

  return { adapters, network: adapters.network, restartApp };
}
