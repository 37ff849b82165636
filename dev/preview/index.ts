// Installs Expo's runtime, which loads the bundle of a dynamic import.
import 'expo';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { needsPhoneFrame, showPhoneFrame } from './src/phoneFrame';

async function startPreview(): Promise<void> {
  // Skia's modules read CanvasKit when they are evaluated, so the app is imported afterwards.
  await LoadSkiaWeb({ locateFile: (fileName) => `/vendor/${fileName}` });
  const { renderApp } = await import('./src/renderApp');
  await renderApp();
}

if (needsPhoneFrame()) showPhoneFrame();
else void startPreview();
