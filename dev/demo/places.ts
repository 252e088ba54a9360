type Access = 'ground' | 'stairs' | 'elevator';
type Place = [line: string, lat: number, lng: number, floor: number, access: Access, accessNote?: string];

const PLACES: Place[] = [
  ['214 W 85th St, New York, NY', 40.7875, -73.9765, 4, 'stairs', 'Tight turn on the third landing.'],
  ['388 7th St, Brooklyn, NY', 40.6694, -73.9831, 2, 'stairs', 'Brownstone stoop, nine steps.'],
  [
    '45-50 Center Blvd, Long Island City, NY',
    40.7482,
    -73.9563,
    18,
    'elevator',
    'Freight elevator is held for us.',
  ],
  ['62 Maple Ave, Montclair, NJ', 40.8077, -74.2107, 1, 'ground', 'The driveway fits a 26-foot truck.'],
  [
    '155 E 72nd St, New York, NY',
    40.7704,
    -73.9612,
    9,
    'elevator',
    'The super needs the insurance certificate.',
  ],
  ['31-18 36th St, Astoria, NY', 40.7626, -73.9201, 3, 'stairs'],
  ['720 Garden St, Hoboken, NJ', 40.7457, -74.0298, 2, 'stairs', 'No-parking signs are up from 7 AM.'],
  ['96 N 5th St, Brooklyn, NY', 40.7182, -73.9612, 5, 'elevator'],
  ['18 Sycamore Rd, Scarsdale, NY', 40.9893, -73.7731, 1, 'ground', 'Low branches over the drive.'],
  ['240 E 10th St, New York, NY', 40.7288, -73.9846, 5, 'stairs', 'Buzzer 5C. Park on First Avenue.'],
  ['110-20 71st Ave, Forest Hills, NY', 40.7221, -73.8413, 6, 'elevator', 'Use the service entrance.'],
  ['515 Greene Ave, Brooklyn, NY', 40.6888, -73.9502, 3, 'stairs'],
  ['3530 Henry Hudson Pkwy, Bronx, NY', 40.8868, -73.9102, 11, 'elevator', 'Pad the elevator first.'],
  ['88 Morgan St, Jersey City, NJ', 40.7195, -74.0362, 22, 'elevator', 'Loading dock is 12 ft 6 in high.'],
  ['147 Bard Ave, Staten Island, NY', 40.6413, -74.1065, 1, 'ground'],
  ['350 W 23rd St, New York, NY', 40.7459, -74.0005, 7, 'elevator', 'Sign in with the doorman.'],
  ['129 Kent St, Brooklyn, NY', 40.7309, -73.9559, 1, 'ground', 'Garden apartment, gate on the left.'],
  ['41 Chestnut St, Garden City, NY', 40.7246, -73.6204, 1, 'ground', 'Upright piano in the den.'],
  ['267 W 138th St, New York, NY', 40.8181, -73.9445, 2, 'stairs'],
  ['75 Henry St, Brooklyn, NY', 40.6986, -73.9922, 14, 'elevator'],
  [
    '34-41 80th St, Jackson Heights, NY',
    40.7522,
    -73.8868,
    4,
    'elevator',
    'Long carry through the courtyard.',
  ],
  ['27 Hillside Ave, Yonkers, NY', 40.9271, -73.8856, 1, 'ground', 'Steep drive: park in the street.'],
  ['8215 Ridge Blvd, Brooklyn, NY', 40.6271, -74.0327, 2, 'stairs'],
];

/** An address around New York. Any whole number names one. */
export function demoPlace(index: number) {
  const [line, lat, lng, floor, access, accessNote] = PLACES[index % PLACES.length]!;
  return { line, lat, lng, floor, access, accessNote };
}
