import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { createNativeAdapters } from './src/adapters/native/nativeAdapters';
import { App } from './src/App';

// <App> calls `device.hideSplashScreen` once it has its fonts and the cached session.
void SplashScreen.preventAutoHideAsync();

const adapters = createNativeAdapters();

registerRootComponent(() => createElement(App, { adapters }));
