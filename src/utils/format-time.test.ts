import { formatClockTime, formatTimeAgo } from './format-time';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T18:00:00') }));

test.each([
  ['2027-01-09T18:05:00', 'Just now'],
  ['2027-01-09T17:35:00', '25 min ago'],
  ['2027-01-09T14:30:00', '3 h ago'],
  ['2027-01-05T09:00:00', '5 Jan'],
])('formats %s as "%s"', (time, expectedText) => {
  expect(formatTimeAgo(time)).toBe(expectedText);
});

test('omits the date from a clock time today', () => {
  expect(formatClockTime('2027-01-09T16:20:00')).toBe('4:20 PM');
});

test('adds the date to a clock time on another day', () => {
  expect(formatClockTime('2027-01-08T16:20:00')).toBe('4:20 PM, 8 Jan');
});
