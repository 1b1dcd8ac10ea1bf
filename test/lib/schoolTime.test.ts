import {
  addDaysToDateKey,
  convertWallTimeToInstant,
  formatDayAndTime,
  formatLongDate,
  formatTimeRange,
  getZoneLabel,
  groupByDate,
} from '@/lib/schoolTime';

// jest.config.js sets the phone's zone to Asia/Seoul.
const SCHOOL_ZONE = 'America/New_York';
const NOW = '2027-01-11T17:00:00Z';

test("times are shown in the school's zone", () => {
  expect(formatTimeRange('2027-01-11T20:30:00Z', '2027-01-11T22:30:00Z', SCHOOL_ZONE)).toBe(
    '15:30 – 17:30',
  );
});

test("dates are shown in the school's zone", () => {
  expect(formatLongDate('2027-01-12T02:00:00Z', SCHOOL_ZONE)).toBe('Monday 11 January');
});

test("items are grouped by the school's date", () => {
  const instants = ['2027-01-11T14:00:00Z', '2027-01-12T04:59:00Z', '2027-01-12T05:00:00Z'];

  expect(groupByDate(instants, (instant) => instant, SCHOOL_ZONE)).toEqual([
    { dateKey: '2027-01-11', items: instants.slice(0, 2) },
    { dateKey: '2027-01-12', items: instants.slice(2) },
  ]);
});

test.each([
  ['2027-01-12T04:30:00Z', 'Today, 23:30'],
  ['2027-01-12T14:00:00Z', 'Tomorrow, 09:00'],
  ['2027-01-10T14:00:00Z', 'Yesterday, 09:00'],
  ['2027-01-14T17:45:00Z', 'Thu 14 January, 12:45'],
  ['2026-05-14T13:00:00Z', 'Thu 14 May 2026, 09:00'],
])('%s is described as %p', (instant, expectedText) => {
  expect(formatDayAndTime(instant, SCHOOL_ZONE, NOW)).toBe(expectedText);
});

test.each([
  ['2027-03-08', '2027-03-08T14:00:00.000Z'],
  ['2027-03-15', '2027-03-15T13:00:00.000Z'],
])('09:00 on %s converts with the offset of that day', (dateKey, expectedInstant) => {
  expect(convertWallTimeToInstant(dateKey, '09:00', SCHOOL_ZONE)).toBe(expectedInstant);
});

test('adding days crosses the end of a year', () => {
  expect(addDaysToDateKey('2026-12-31', 1)).toBe('2027-01-01');
});

test("the zone is named when the phone's differs", () => {
  expect(getZoneLabel(NOW, SCHOOL_ZONE)).toBe('New York time');
});

test("the zone is not named when the phone's clock agrees", () => {
  expect(getZoneLabel(NOW, 'Asia/Tokyo')).toBeNull();
});

test('a school in India has its times where Intl rejects Asia/Kolkata, as on iOS', () => {
  const { DateTimeFormat } = Intl;
  const spy = jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((locale, options) => {
    if (options?.timeZone === 'Asia/Kolkata') throw new RangeError('Unknown timeZone');
    return new DateTimeFormat(locale, options);
  });

  const text = formatDayAndTime(NOW, 'Asia/Kolkata', NOW);
  spy.mockRestore();

  expect(text).toBe('Today, 22:30');
});
