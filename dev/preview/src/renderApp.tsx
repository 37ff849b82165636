import { App } from '@carspotting/mobile/src/App';
import { registerRootComponent } from 'expo';
import { createBrowserAdapters } from './adapters/browserAdapters';
import { getScenario } from './scenario';
import { applyTextScale } from './workarounds/textScale';

export async function renderApp(): Promise<void> {
  const { textScale } = getScenario();
  if (textScale !== 1) applyTextScale(textScale);

  const adapters = await createBrowserAdapters();
  registerRootComponent(() => <App adapters={adapters} />);
}
