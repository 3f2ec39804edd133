// Reads a position from pasted coordinates or a map link. It makes no request.

const LINK_PATTERN =
  /(?:https?:\/\/|geo:|(?:www\.|maps\.)\w+\.|(?:google|goo|openstreetmap|osm)\.[a-z.]+\/)\S+/i;
// Copying from a page can add invisible format characters, such as direction marks.
const FORMAT_CHARACTER_PATTERN = /\p{Cf}/gu;
const LABEL_PATTERN = /\b(?:lat(?:itude)?|lon(?:g|gitude)?|lng|loc)\b[:=]?/gi;
// GPS devices write "N 53° 47.790 W 001° 32.874".
const UNMARKED_MINUTES_PATTERN = /°\s*\d{1,2}[.,]\d+(?=[,;\s]|$)/g;
const LEADING_HEMISPHERES_PATTERN = /^([NS])\s*(.+?)[,;\s]+([EW])\s*(.+)$/i;
const NUMBER = String.raw`-?\d{1,3}(?:\.\d+)?`;
const UNSIGNED = String.raw`\d{1,3}(?:[.,]\d+)?`;
const MINUTES_AND_SECONDS = String.raw`(?:(${UNSIGNED})'\s*)?(?:(${UNSIGNED})"\s*)?`;
/** Captures the sign, degrees, minutes, seconds and hemisphere of one coordinate. */
const buildAxisPattern = (hemispheres) =>
  String.raw`([-+]?)(${UNSIGNED})\s*(?:°\s*${MINUTES_AND_SECONDS})?([${hemispheres}]?)`;
const COORDINATES_PATTERN = new RegExp(
  String.raw`^\(?${buildAxisPattern('NS')}[,;\s]+${buildAxisPattern('EW')}\)?$`,
  'i',
);

// PLACE_PATTERNS take precedence over VIEWPORT_PATTERNS, because a link can match both.
const POSITION_PARAMETERS = ['coordinate', 'q', 'query', 'destination', 'daddr', 'll', 'center'];
const PLACE_PATTERNS = [
  String.raw`.*!3d(${NUMBER})!4d(${NUMBER})`, // Google Maps; earlier pairs are previous searches
  String.raw`[?&]mlat=(${NUMBER})&mlon=(${NUMBER})`, // OpenStreetMap
  String.raw`/maps/(?:place|search)/(${NUMBER}),\s*(${NUMBER})`, // Google Maps
  String.raw`/maps/dir/.*/(${NUMBER}),\s*(${NUMBER})/?(?:@|\?|$)`, // A route's destination
].map((source) => new RegExp(source));
const VIEWPORT_PATTERNS = [
  String.raw`/maps/(?!dir/).*@(${NUMBER}),(${NUMBER})`, // Google Maps, except a route's overview
  String.raw`#map=[\d.]+/(${NUMBER})/(${NUMBER})`, // OpenStreetMap
  String.raw`^geo:(${NUMBER}),(${NUMBER})`,
].map((source) => new RegExp(source));

/** Returns null outside the valid range, and for 0,0, which links use for "no position". */
function buildPin(lat, lng) {
  const isValid = Math.abs(lat) <= 90 && Math.abs(lng) <= 180 && (lat !== 0 || lng !== 0);
  return isValid ? { lat, lng } : null;
}

const parseNumber = (text = '0') => Number(text.replace(',', '.'));

function computeDegrees([sign, degrees, minutes, seconds, hemisphere]) {
  const magnitude = parseNumber(degrees) + parseNumber(minutes) / 60 + parseNumber(seconds) / 3600;
  return sign === '-' || /[SW]/i.test(hemisphere) ? -magnitude : magnitude;
}

const normalizeCoordinates = (text) =>
  text
    .replace(FORMAT_CHARACTER_PATTERN, '')
    .replace(LABEL_PATTERN, '')
    .replace(/[−–]/g, '-')
    .replace(/[′’]/g, "'")
    .replace(/[″”]/g, '"')
    .replace(UNMARKED_MINUTES_PATTERN, "$&'")
    .trim()
    .replace(LEADING_HEMISPHERES_PATTERN, '$2$1 $4$3');

/** Accepts "53.8, -1.55", "53,8 -1,55", "53.8° N, 1.55° W" and 53°47'47"N 1°32'52"W. */
function parseCoordinates(text) {
  const plainText = normalizeCoordinates(text);
  const match = COORDINATES_PATTERN.exec(plainText);
  // Two whole numbers, as in "12, 5", are part of an address.
  if (!match || !/\d[.,]\d.*\d[.,]\d|°/.test(plainText)) return null;
  return buildPin(computeDegrees(match.slice(1, 6)), computeDegrees(match.slice(6)));
}

function decodeText(text) {
  try {
    return decodeURIComponent(text.replaceAll('+', ' '));
  } catch {
    return text;
  }
}

function findPin(link, patterns) {
  const matches = patterns.map((pattern) => pattern.exec(link)).filter(Boolean);
  return matches.map(([, lat, lng]) => buildPin(Number(lat), Number(lng))).find(Boolean);
}

function parseLink(link) {
  const parameters = new URLSearchParams(/\?([^#]*)/.exec(link)?.[1]);
  const decodedLink = decodeText(link);
  const parameterPin = POSITION_PARAMETERS.map((name) =>
    parseCoordinates(parameters.get(name) ?? ''),
  ).find(Boolean);
  const pin =
    findPin(decodedLink, PLACE_PATTERNS) ?? parameterPin ?? findPin(decodedLink, VIEWPORT_PATTERNS);
  const pathName = decodeText(/\/maps\/place\/([^/@?]+)/.exec(link)?.[1] ?? '');
  const name = [parameters.get('name'), parameters.get('q'), pathName].find(
    (candidate) => candidate && !parseCoordinates(candidate),
  );
  return { pin: pin ?? null, name: name ?? '' };
}

/**
 * Returns null if `text` is neither coordinates nor contains a link. `pin` is null for a link
 * without a position, such as a short link. `name` is the venue's name if the text has one.
 * @returns {{ pin: { lat: number, lng: number } | null, name: string } | null}
 */
export function parsePosition(text) {
  const [link] = LINK_PATTERN.exec(text) ?? [];
  if (link) {
    const { pin, name } = parseLink(link);
    return { pin, name: text.replace(link, '').trim() || name };
  }
  const pin = parseCoordinates(text);
  return pin && { pin, name: '' };
}
