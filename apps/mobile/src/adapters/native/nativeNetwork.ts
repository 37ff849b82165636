import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../network';

export function createNativeNetwork(): Network {
  // By default NetInfo polls a Google server to test reachability. The API's own answers are the better test.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // Expo's global `fetch` takes the method, headers, body and abort signal from a `Request`.
    sendRequest: (request) => fetch(request),
    // `isConnected` is null while the state is unknown.
    subscribeToConnectivity: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected ?? true)),
  };
}
