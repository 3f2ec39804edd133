const EARTH_RADIUS_METERS = 6_371_000;
const METERS_PER_DEGREE = (EARTH_RADIUS_METERS * Math.PI) / 180;
const MIN_SPAN_METERS = 400;
const MARGIN_FACTOR = 1.3;
// `fitRegion` ignores points beyond this distance, which would zoom the map out too far.
const NEARBY_METERS = 2000;

const toRadians = (degrees) => (degrees * Math.PI) / 180;

export const hasPin = (venue) => venue.lat !== null;

/** Returns the great-circle distance between two `{ lat, lng }` points. */
export function computeDistanceMeters(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(haversine));
}

/** Returns the square map region around a point. */
export function buildRegion({ lat, lng }, spanMeters = MIN_SPAN_METERS) {
  const latSpan = spanMeters / METERS_PER_DEGREE;
  return { lat, lng, latSpan, lngSpan: latSpan / Math.cos(toRadians(lat)) };
}

/** Returns the region around `center` that contains the `points` within NEARBY_METERS. */
export function fitRegion(center, points) {
  const distances = points
    .map((point) => computeDistanceMeters(center, point))
    .filter((distance) => distance <= NEARBY_METERS);
  const spanMeters = 2 * Math.max(0, ...distances) * MARGIN_FACTOR;
  return buildRegion(center, Math.max(spanMeters, MIN_SPAN_METERS));
}
