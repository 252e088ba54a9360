import { expect, test } from 'vitest';
import { parseCoordinates } from './coordinates';

test.each([
  '40.7125, -74.005',
  ' (40.7125,-74.005)\n',
  '40.7125 −74.005',
  '40,7125, -74,005',
  '40,7125; -74,005',
  '40.71250° N, 74.00500° W',
  '40,71250° N, 74,00500° O',
  '74.005W 40.7125N',
  `40°42'45.0"N 74°00'18.0"W`,
  '40° 42′ 45″ N, 74° 0′ 18″ W',
  "N 40° 42.75' W 74° 0.3'",
  'https://www.google.com/maps/@40.7125,-74.005,15z',
  'https://www.google.com/maps/place/Hall/@40.8,-74.1,17z/data=!3d1!4d2!8m2!3d40.7125!4d-74.005!16s%2Fm',
  'https://www.google.com/maps/search/40.7125,+-74.005?entry=tts',
  'https://www.google.com/maps/search/?api=1&query=40.7125%2C-74.005',
  'Dropped pin https://maps.google.com/?q=40.7125,-74.005',
  'https://maps.apple.com/?ll=40.7125,-74.005&q=45%2050th%20St',
  'https://maps.apple.com/place?coordinate=40.7125%2C-74.005&name=100%',
  'https://yandex.com/maps/202/new-york/?ll=-74.005%2C40.7125&z=16',
  'https://yandex.ru/maps/?ll=-74.1%2C40.8&whatshere%5Bpoint%5D=-74.005%2C40.7125',
  'geo:40.7125,-74.005;u=35',
  'geo:0,0?q=40.7125,-74.005(Home)',
])('reads %s', (pasted) => expect(parseCoordinates(pasted)).toEqual({ lat: 40.7125, lng: -74.005 }));

test.each([
  '',
  '40.7125',
  '40,7125',
  '91, 0',
  '0, 181',
  '40 N, 74 S',
  `40°61'N 74°W`,
  '350 5th Ave',
  'https://maps.app.goo.gl/aB3dE',
  'https://www.google.com/maps/place/45+50+Center+Blvd',
  'geo:0,0?q=12+34th+St',
])('finds no point in %s', (pasted) => expect(parseCoordinates(pasted)).toBeNull());
