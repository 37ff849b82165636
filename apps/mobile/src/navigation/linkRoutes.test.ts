import { findLinkRoute } from './linkRoutes';

const spotId = '0b0e7a52-6c1f-4a55-9d5e-3f2a1c9b8d70';
const linkPrefixes = ['carspotting://', 'https://api.example.com'];

test.each([
  `carspotting:///spots/${spotId}`,
  `https://api.example.com/spots/${spotId}/`,
  `https://api.example.com/spots/${spotId}?utm_source=chat#photo`,
  `HTTPS://API.EXAMPLE.COM/SPOTS/${spotId.toUpperCase()}`,
])('%s opens the spot', (url) => {
  expect(findLinkRoute(url, linkPrefixes)).toEqual({ name: 'SpotDetail', params: { spotId } });
});

test.each([
  'carspotting://',
  'carspotting://expo-development-client/?url=x',
  `https://api.example.com.test/spots/${spotId}`,
])('%s opens nothing', (url) => {
  expect(findLinkRoute(url, linkPrefixes)).toBeNull();
});
