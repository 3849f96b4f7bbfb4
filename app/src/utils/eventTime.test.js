import { dayHeading, formatAge, formatClock, formatTimeRange, zoneLabel } from './eventTime';

// Locales differ in their clock style, so these accept both.
const SEVEN_PM = /19.00|7.00/;

const tokyo = {
  startAt: '2027-03-30T10:00:00.000Z',
  startLocal: '2027-03-30T19:00',
  endLocal: '2027-03-30T22:00',
  zoneName: 'GMT+9',
};

const putDeviceAt = (hoursEast) =>
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-hoursEast * 60);

afterEach(() => jest.restoreAllMocks());

test('a time is the venue’s, labelled when the device is elsewhere', () => {
  putDeviceAt(2);
  expect(formatTimeRange(tokyo)).toMatch(SEVEN_PM);
  expect(formatTimeRange(tokyo)).toMatch(/GMT\+9$/);
});

test('there is no zone label when the device’s clock agrees with the venue’s', () => {
  putDeviceAt(9);
  expect(zoneLabel(tokyo)).toBeNull();
});

test('a time that a clock change skips elsewhere is printed as it is', () => {
  expect(formatClock('2027-03-28T02:30')).toMatch(/2.30/);
});

test('today and tomorrow turn at the venue’s midnight', () => {
  expect(dayHeading(tokyo, Date.parse('2027-03-29T14:59Z'))).toBe('Tomorrow');
  expect(dayHeading(tokyo, Date.parse('2027-03-29T15:00Z'))).toBe('Today');
  expect(dayHeading(tokyo, Date.parse('2027-03-20T15:00Z'))).toMatch(/30/);
});

test('a notice from a server whose clock is ahead is from just now', () => {
  expect(formatAge('2027-03-30T10:02Z', Date.parse('2027-03-30T10:00Z'))).toBe('Just now');
});
