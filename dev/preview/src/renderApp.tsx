import { App } from '@carspotting/mobile/src/App';
import { DEFAULT_TIMING } from '@carspotting/mobile/src/services/timing';
import { registerRootComponent } from 'expo';
import { createBrowserAdapters } from './adapters/browserAdapters';
import { getScenario } from './scenario';
import { enableTextFitting } from './workarounds/textFitting';
import { applyTextScale } from './workarounds/textScale';

export async function renderApp(): Promise<void> {
  const { textScale, requestTimeoutMs = DEFAULT_TIMING.requestTimeoutMs } = getScenario();
  enableTextFitting();
  if (textScale !== 1) applyTextScale(textScale);

  const adapters = await createBrowserAdapters();
  const timing = { ...DEFAULT_TIMING, requestTimeoutMs };
  registerRootComponent(() => <App adapters={adapters} timing={timing} />);
}
