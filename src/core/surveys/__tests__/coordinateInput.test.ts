import { readCoordinateInput } from '../coordinateInput';

const EXTENT = [150.1, -35.8, 150.3, -35.6];
const SITE = { lat: expect.closeTo(-35.712, 6), lon: expect.closeTo(150.177, 6) };

describe('readCoordinateInput', () => {
  it.each([
    '-35.712, 150.177',
    '-35.712,150.177',
    ' -35.712\t150.177\n',
    '(-35.712, 150.177)',
    '\u221235.712 150.177',
    '- 35.712, 150.177.',
    '-35,712 150,177',
    '-35,712, 150,177',
    '-35,712;150,177',
    '35.712S 150.177E',
    '35.712 s, 150.177',
    '35.712 south 150.177 east',
    '150.177° E, 35.712° S',
    '35.7120° S, 150.1770° E · ±4 m',
    `35°42'43.2"S 150°10'37.2"E`,
    '35º 42’ 43.2” S, 150º 10’ 37.2” E',
    '-35 42 43.2 150 10 37.2',
    "S 35° 42.720' E 150° 10.620'",
    'Lat: -35.712 Long: 150.177',
    'longitude 150.177, latitude -35.712',
    'geo:-35.712,150.177?z=17',
    'https://www.google.com/maps/@-35.712,150.177,17z',
    'https://www.google.com/maps/search/?api=1&query=-35.712%2C150.177',
    'https://www.google.com/maps/place/Hall/@-35.7,150.2,15z/data=!8m2!3d-35.712!4d150.177',
    'https://maps.apple.com/?ll=-35.712,150.177&q=Dropped%20Pin',
  ])('reads %j', (text) => {
    expect(readCoordinateInput(text, EXTENT)).toEqual({ kind: 'inside', coordinates: SITE });
  });

  it.each([
    ['35.712, 150.177', 'sign_corrected'],
    ['-35.712, -150.177', 'sign_corrected'],
    ['150.177, -35.712', 'order_corrected'],
    ['150.177, 35.712', 'order_corrected'],
  ])('reports %j as %s', (text, kind) => {
    expect(readCoordinateInput(text, EXTENT)).toEqual({ kind, coordinates: SITE });
  });

  it('keeps the sign of an angle between 0 and -1 degrees', () => {
    expect(readCoordinateInput("-0° 30', 36° 30'", [36, -1, 37, 1])).toEqual({
      kind: 'inside',
      coordinates: { lat: -0.5, lon: 36.5 },
    });
  });

  it('measures how far a position is outside the extent', () => {
    expect(readCoordinateInput('-35.9, 150.2', EXTENT)).toMatchObject({
      kind: 'outside',
      distanceM: expect.closeTo(11_120, -2),
    });
  });

  it.each(['-95.1, 190.2', '244600 6044300'])('reports %j as out of range', (text) => {
    expect(readCoordinateInput(text, EXTENT)).toEqual({ kind: 'out_of_range' });
  });

  it.each([
    '',
    '-35.712',
    '2/14 Ridge Road',
    '56H 244600 6044300',
    '35.712 S 150.177 N',
    "35° 72' S 150° 10' E",
    '-35.7 150.1 -35.8 150.2',
    'https://maps.app.goo.gl/a1b2',
  ])('reports %j as unreadable', (text) => {
    expect(readCoordinateInput(text, EXTENT)).toEqual({ kind: 'unreadable' });
  });
});
