export interface DemoLocation {
  localityName: string;
  lat: number;
  lng: number;
  /** The file in `art/backdrops` that resembles the location. */
  backdropName: string;
}

type LocationRow = [localityName: string, lat: number, lng: number, backdropName: string];

const AMSTERDAM: LocationRow = ['Amsterdam', 52.36012, 4.87843, 'canal-houses'];
const MONTE_CARLO: LocationRow = ['Monte Carlo', 43.73921, 7.42716, 'coast-road'];
const NURBURG: LocationRow = ['Nürburg', 50.33562, 6.94751, 'pit-lane'];
const SPA: LocationRow = ['Francorchamps', 50.44413, 5.96642, 'pit-lane'];

/** Where the spotters of each country find their cars. */
const LOCATION_ROWS_BY_COUNTRY: Record<string, LocationRow[]> = {
  NL: [
    AMSTERDAM,
    ['Zandvoort', 52.38882, 4.54092, 'pit-lane'],
    ['Rotterdam', 51.90931, 4.48712, 'dusk-city'],
    MONTE_CARLO,
    ['Utrecht', 52.09074, 5.12142, 'canal-houses'],
    ['The Hague', 52.09718, 4.34632, 'dark-studio'],
    ['Andermatt', 46.63571, 8.59394, 'mountain-pass'],
    ['Amsterdam', 52.37316, 4.88341, 'canal-houses'],
    NURBURG,
  ],
  DE: [
    ['Stuttgart', 48.83423, 9.15247, 'dark-studio'],
    NURBURG,
    ['Düsseldorf', 51.22252, 6.77931, 'dusk-city'],
    ['Garmisch-Partenkirchen', 47.49172, 11.09553, 'mountain-pass'],
  ],
  GB: [
    ['London', 51.50982, -0.14672, 'dusk-city'],
    ['Silverstone', 52.07332, -1.01471, 'pit-lane'],
    ['Brighton', 50.82122, -0.14312, 'coast-road'],
  ],
  FR: [MONTE_CARLO, ['Cannes', 43.55052, 7.02451, 'coast-road'], ['Paris', 48.86982, 2.30782, 'dusk-city']],
  IT: [
    ['Maranello', 44.52972, 10.86161, 'dark-studio'],
    ['Bormio', 46.46782, 10.37012, 'mountain-pass'],
    ['Milan', 45.46822, 9.19521, 'dusk-city'],
  ],
  CH: [
    ['St. Moritz', 46.49752, 9.83851, 'mountain-pass'],
    ['Geneva', 46.20742, 6.14961, 'dark-studio'],
  ],
  BE: [SPA, ['Ghent', 51.05472, 3.72091, 'canal-houses'], ['Knokke', 51.35302, 3.29412, 'coast-road']],
  JP: [
    ['Yokohama', 35.46172, 139.68021, 'dusk-city'],
    ['Hakone', 35.23242, 139.10691, 'mountain-pass'],
  ],
  US: [
    ['Malibu', 34.03672, -118.68821, 'coast-road'],
    ['Los Angeles', 34.06222, -118.36121, 'dusk-city'],
  ],
};

export function listDemoLocations(country: string): DemoLocation[] {
  const rows = LOCATION_ROWS_BY_COUNTRY[country] ?? [AMSTERDAM];
  return rows.map(([localityName, lat, lng, backdropName]) => ({ localityName, lat, lng, backdropName }));
}
