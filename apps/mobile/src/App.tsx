import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import type { AppAdapters } from './adapters/appAdapters';
import { AppProviders } from './AppProviders';
import { StartupErrorScreen } from './features/startup/StartupErrorScreen';
import { AppNavigation } from './navigation/navigators/AppNavigation';
import { createServices, type Services } from './services/createServices';
import type { Timing } from './services/timing';
import { fontAssets } from './ui/typography';

type StartupState = { status: 'starting' } | { status: 'failed' } | { status: 'started'; services: Services };

/** Restores the session and opens its stores. It awaits no request. */
function useStartup(adapters: AppAdapters, timing?: Timing): { state: StartupState; retryStartup: () => void } {
  const [state, setState] = useState<StartupState>({ status: 'starting' });
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const services = createServices(adapters, timing);
    services.start().then(
      () => setState({ status: 'started', services }),
      () => setState({ status: 'failed' }),
    );
    return () => void services.stop();
  }, [adapters, timing, attempt]);

  return { state, retryStartup: () => setAttempt(attempt + 1) };
}

export function App({ adapters, timing }: { adapters: AppAdapters; timing?: Timing }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { state, retryStartup } = useStartup(adapters, timing);

  // The splash screen is still up.
  if (state.status === 'starting' || (!areFontsLoaded && !fontError)) return null;
  if (state.status === 'failed') return <StartupErrorScreen device={adapters.device} onRetry={retryStartup} />;

  return (
    <AppProviders services={state.services}>
      <StatusBar style="auto" />
      <AppNavigation />
    </AppProviders>
  );
}
