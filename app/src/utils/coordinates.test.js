import { formatCoordinates, parseCoordinates } from './coordinates';

test.each([
  ['52.52, 13.405', 52.52, 13.405],
  ['  52.52 13.405\n', 52.52, 13.405],
  ['(-23.55,-46.63)', -23.55, -46.63],
  ['−23.55; −46.63', -23.55, -46.63],
  ['52,52 13,405', 52.52, 13.405],
  ['(-23,55, -46,63)', -23.55, -46.63],
  ['52,52,13,405', 52.52, 13.405],
  ['35.68，139.76', 35.68, 139.76],
  ['Lat: 52.52, Lng: 13.405', 52.52, 13.405],
  ['52.52° 13.405°', 52.52, 13.405],
  ['40.73° N, 73.99° W', 40.73, -73.99],
  ['73.99W 40.73N', 40.73, -73.99],
  [`52°31'12.0"N 13°24'18.0"E`, 52.52, 13.405],
  ['23°33′S 46°37′48″W', -23.55, -46.63],
  ['N 52° 31.200 E 013° 24.300', 52.52, 13.405],
  [`51°30'0", -0°7'30"`, 51.5, -0.125],
  ['0, 0', 0, 0],
  ['geo:52.52,13.405?z=17', 52.52, 13.405],
  ['geo:0,0?q=52.52,13.405(Café)', 52.52, 13.405],
  ['https://www.google.com/maps/@52.52,13.405,17z', 52.52, 13.405],
  ['https://www.google.com/maps/place/X/@52.5,13.3,17z/data=!3d52.52!4d13.405', 52.52, 13.405],
  ['https://maps.apple.com/?ll=52.52%2C13.405&q=Cafe', 52.52, 13.405],
  ['https://www.openstreetmap.org/#map=17/52.52/13.405', 52.52, 13.405],
  ['https://www.openstreetmap.org/?mlat=52.52&mlon=13.405#map=9/52/13', 52.52, 13.405],
])('reads %j', (text, lat, lng) => {
  expect(parseCoordinates(text)).toEqual({ lat, lng });
});

test.each([
  '',
  '52.52',
  '52,52',
  '91, 13',
  '52, 181',
  '52.5N 13.4N',
  `52°61'N 13°24'E`,
  '1 2 3',
  'Hauptstraße 12, 10',
  'https://maps.app.goo.gl/abc123',
])('finds no position in %j', (text) => {
  expect(parseCoordinates(text)).toBeNull();
});

test('a pin written out reads back as the same spot', () => {
  const pin = { lat: -33.868819, lng: 151.209296 };
  expect(parseCoordinates(formatCoordinates(pin))).toEqual(pin);
});
