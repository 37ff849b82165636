/** Formats as `500 m` or `2 km`. */
export function formatRadius(radiusMeters: number): string {
  return radiusMeters < 1000 ? `${radiusMeters} m` : `${radiusMeters / 1000} km`;
}
