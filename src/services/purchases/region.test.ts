import { isRegionPakistan } from './region';

test.each([
  ['PK', 'PK', 'Europe/London', true],
  ['US', 'PK', 'Europe/London', true],
  ['US', 'US', 'Asia/Karachi', true],
  ['IN', 'IN', 'Asia/Kolkata', false],
  [null, null, null, false],
])(
  'region %s, language region %s and time zone %s give %s',
  (regionCode, languageRegionCode, timeZone, expected) => {
    expect(isRegionPakistan([{ regionCode, languageRegionCode }], [{ timeZone }])).toBe(expected);
  },
);
