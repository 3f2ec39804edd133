import { parsePosition } from '../../../src/features/series/venue/parse-position';

const LEEDS = { lat: expect.closeTo(53.7965, 3), lng: expect.closeTo(-1.5479, 3) };

test.each([
  '53.7965, -1.5479',
  '53.7965,-1.5479',
  ' (53.7965 −1.5479) ',
  '53,7965, -1,5479',
  '53.79650° N, 1.54790° W',
  '53.7965N 1.5479W',
  `53°47'47.4"N 1°32'52.4"W`,
  '53° 47′ 47.4″ N, 1° 32′ 52.4″ W',
  `53°47.79'N 1°32.874'W`,
  'N 53° 47.790 W 001° 32.874',
  'N53.7965 W1.5479',
  '53.7965° -1.5479°',
  '\u202a53.7965, -1.5479\u202c',
  'Lat: 53.7965 Long: -1.5479',
  'latitude 53.7965, longitude -1.5479',
  'geo:53.7965,-1.5479?z=17',
  'geo:0,0?q=53.7965,-1.5479',
  'https://maps.apple.com/?ll=53.7965,-1.5479',
  'https://maps.apple.com/?daddr=53.7965%2C-1.5479',
  'https://www.google.com/maps/@53.7965,-1.5479,17z?entry=ttu',
  'https://www.google.co.uk/maps/search/53.7965,+-1.5479',
  'https://www.google.com/maps/search/?api=1&query=53.7965%2C-1.5479',
  'maps.google.com/?q=53.7965,-1.5479',
  'google.co.uk/maps/@53.7965,-1.5479,15z',
  'openstreetmap.org/#map=19/53.7965/-1.5479',
  'https://maps.google.com/maps?q=loc:53.7965,-1.5479',
  'https://www.google.com/maps/dir/51.5,-0.12/53.7965,-1.5479/@52.6,-0.8,8z',
  'https://www.openstreetmap.org/way/123#map=19/53.79650/-1.54790',
  'https://www.openstreetmap.org/?mlat=53.7965&mlon=-1.5479#map=12/53.9/-1.7',
])('reads the position of %s', (text) => {
  expect(parsePosition(text)).toEqual({ pin: LEEDS, name: '' });
});

test('reads the southern and eastern hemispheres', () => {
  expect(parsePosition('33.86° S, 151.21° E').pin).toEqual({ lat: -33.86, lng: 151.21 });
});

test.each([
  'https://www.google.com/maps/place/Fox+%26+Hounds/@53.9,-1.7,12z/data=!4m6!3m5!8m2!3d53.7965!4d-1.5479!16s%2Fg',
  'https://www.google.com/maps/place/Fox+%26+Hounds/data=!3d51.5!4d-0.1!3m5!3d53.7965!4d-1.5479',
  'https://maps.apple.com/?address=1%20High%20St&ll=53.7965,-1.5479&q=Fox%20%26%20Hounds',
  'https://maps.apple.com/place?coordinate=53.7965,-1.5479&name=Fox%20%26%20Hounds',
  'Fox & Hounds https://www.openstreetmap.org/#map=19/53.7965/-1.5479',
])('reads the name and the position of the place in %s', (text) => {
  expect(parsePosition(text)).toEqual({ pin: LEEDS, name: 'Fox & Hounds' });
});

test.each([
  'https://maps.app.goo.gl/Xy12',
  'goo.gl/maps/Xy12',
  'https://maps.apple/p/Xy12',
  'https://osm.org/go/euu4oY--',
  'https://maps.apple.com/?q=pub&sll=53.7965,-1.5479',
  'https://www.google.com/maps/dir/York/Leeds/@53.88,-1.31,11z',
  'https://www.google.com/maps/dir/51.5,-0.12/Leeds/@52.6,-0.8,8z',
  'https://www.google.com/maps/dir/51.5,-0.12//@52.6,-0.8,8z',
  'https://www.google.com/maps/@99.1,-1.5,17z',
  'https://example.com/%E0%A4%A',
])('finds no position in the link %s', (text) => {
  expect(parsePosition(text).pin).toBeNull();
});

test.each(['', 'Pitch 2, Leeds', '12, 5', '53,7965', 'LS6 2NG', '91.5, 10.5', 'St. Mary’s'])(
  'parses %j as a name',
  (text) => {
    expect(parsePosition(text)).toBeNull();
  },
);
