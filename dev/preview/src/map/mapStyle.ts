import type { StyleSpecification } from 'maplibre-gl';

const OUTLINE_COLORS = {
  dark: { water: '#111B25', land: '#20242B', border: '#3D434E' },
  light: { water: '#CFDFE9', land: '#ECECE6', border: '#B9BBB6' },
};

/** Returns `EXPO_PUBLIC_PREVIEW_MAP_STYLE_URL` when set, or else a country-outline style that needs no internet. */
export function buildMapStyle(colorScheme: 'dark' | 'light'): StyleSpecification | string {
  const styleUrl = process.env.EXPO_PUBLIC_PREVIEW_MAP_STYLE_URL;
  if (styleUrl) return styleUrl;

  const colors = OUTLINE_COLORS[colorScheme];
  return {
    version: 8,
    transition: { duration: 0 },
    sources: { countries: { type: 'geojson', data: `${location.origin}/vendor/countries.json`, maxzoom: 10 } },
    layers: [
      { id: 'water', type: 'background', paint: { 'background-color': colors.water } },
      { id: 'land', type: 'fill', source: 'countries', paint: { 'fill-color': colors.land } },
      { id: 'borders', type: 'line', source: 'countries', paint: { 'line-color': colors.border, 'line-width': 0.8 } },
    ],
  };
}
