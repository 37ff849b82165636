import type { Network } from '@carspotting/mobile/src/adapters/network';
import { getScenario } from '../scenario';
import { subscribeToSystemEvent } from '../systemEvents';

export const browserNetwork: Network = {
  sendRequest: (request) => fetch(request),
  subscribeToConnectivity(listener) {
    listener(getScenario().isConnected);
    return subscribeToSystemEvent('preview:connectivity', listener);
  },
};
