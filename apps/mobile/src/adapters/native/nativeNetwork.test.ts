import NetInfo from '@react-native-community/netinfo';
import { createNativeNetwork } from './nativeNetwork';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), addEventListener: jest.fn() }));

test('passes the whole request to fetch, so that its body and abort signal apply', async () => {
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockResolvedValueOnce(new Response(null, { status: 204 }));
  const request = new Request('http://127.0.0.1/v1/spots', { method: 'POST', body: '{}' });

  await createNativeNetwork().sendRequest(request);

  expect(fetchSpy.mock.lastCall[0]).toBe(request);
});

test('treats an unknown connectivity state as connected', () => {
  const listener = jest.fn();
  createNativeNetwork().subscribeToConnectivity(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;

  [{ isConnected: null }, { isConnected: false }].forEach(emitState);

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

test('polls no third-party server', () => {
  createNativeNetwork();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
