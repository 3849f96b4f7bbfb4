import { DAY_MS, MINUTE_MS } from '@local-chess/domain';
import { meetupSchema } from './meetupSchema';
import { blankValues, valuesOfCopy } from './meetupValues';
import { deviceWallClock, deviceZone } from './wallClock';

const venue = { id: 'café', timeZone: deviceZone() };
const startingIn = (ms) => ({ startLocal: deviceWallClock(Date.now() + ms) });

function faults(changes, event) {
  const values = { ...blankValues(Date.now()), title: 'Blitz', venue, ...changes };
  return (meetupSchema(event).safeParse(values).error?.issues ?? []).map(({ path }) => path[0]);
}

test('a title and a place are enough to post', () => {
  expect(faults({})).toEqual([]);
});

test('a title of sixty emoji fits', () => {
  expect(faults({ title: '🏆'.repeat(60) })).toEqual([]);
  expect(faults({ title: '🏆'.repeat(61) })).toEqual(['title']);
});

test.each(['', 'many', '2.5', '1', '65'])('a capacity of %j is refused', (capacity) => {
  expect(faults({ capacity })).toEqual(['capacity']);
});

test('a meetup about to start can be edited while its start stays', () => {
  const soon = startingIn(5 * MINUTE_MS);
  expect(faults(soon)).toEqual(['startLocal']);
  expect(faults(soon, { type: 'meetup', ...soon })).toEqual([]);
});

test("a start is not judged by the device's clock when the venue keeps another", () => {
  expect(faults({ ...startingIn(0), venue: { ...venue, timeZone: 'Pacific/Niue' } })).toEqual([]);
});

test('the last date of a series is held to the same sixty days', () => {
  const series = { ...startingIn(20 * DAY_MS), repeats: true };
  expect(faults({ ...series, weeks: 6 })).toEqual([]);
  expect(faults({ ...series, weeks: 7 })).toEqual(['weeks']);
});

test('a copy of an old meetup keeps its weekday and time across a clock change', () => {
  const event = {
    startAt: '2027-03-02T19:00:00Z',
    endAt: '2027-03-02T21:00:00Z',
    startLocal: '2027-03-02T19:00',
  };
  expect(valuesOfCopy(event, Date.parse('2027-03-25T12:00Z')).startLocal).toBe('2027-03-30T19:00');
});
