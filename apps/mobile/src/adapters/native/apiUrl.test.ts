import { resolveApiUrl } from './apiUrl';

test.each([
  [{ configuredUrl: 'https://api.example.com/', metroHostUri: '192.168.1.5:8081' }, 'https://api.example.com'],
  [{ metroHostUri: '192.168.1.5:8081' }, 'http://192.168.1.5:3000'],
  [{ metroHostUri: '[fe80::1]:8081', configuredPort: '4000' }, 'http://[fe80::1]:4000'],
])('resolves %j to %s', (sources, expectedUrl) => {
  expect(resolveApiUrl(sources)).toBe(expectedUrl);
});

test('names the missing variable when there is no source', () => {
  expect(() => resolveApiUrl({})).toThrow('EXPO_PUBLIC_API_URL');
});
