import { HOUR_MS, MINUTE_MS } from '@local-chess/domain';
import { nextPlan, reminderTime, seatsAfter } from './plans';

const NOW = Date.parse('2027-03-30T12:00:00Z');

const eventIn = (ms, overrides) => ({
  startAt: new Date(NOW + ms).toISOString(),
  endAt: new Date(NOW + ms + 2 * HOUR_MS).toISOString(),
  state: 'live',
  capacity: 2,
  goingCount: 1,
  isGoing: true,
  ...overrides,
});

test('the next plan skips what was cancelled, left or has ended since it was fetched', () => {
  const hosted = eventIn(5 * HOUR_MS, { isGoing: false, isHost: true });
  const events = [
    eventIn(9 * HOUR_MS),
    eventIn(-3 * HOUR_MS),
    eventIn(HOUR_MS, { state: 'cancelled' }),
    eventIn(HOUR_MS, { isGoing: false }),
    hosted,
  ];
  expect(nextPlan(events, NOW)).toBe(hosted);
});

test('a reminder comes an hour before, else ten minutes before, and never in the past', () => {
  expect(reminderTime(eventIn(3 * HOUR_MS), NOW)).toBe(NOW + 2 * HOUR_MS);
  expect(reminderTime(eventIn(30 * MINUTE_MS), NOW)).toBe(NOW + 20 * MINUTE_MS);
  expect(reminderTime(eventIn(5 * MINUTE_MS), NOW)).toBeNull();
});

test('taking the last seat fills an event, and giving one up reopens it', () => {
  expect(seatsAfter(eventIn(HOUR_MS, { isGoing: false }), true, NOW)).toMatchObject({
    goingCount: 2,
    state: 'full',
  });
  expect(seatsAfter(eventIn(HOUR_MS, { goingCount: 2, state: 'full' }), false, NOW)).toMatchObject({
    goingCount: 1,
    state: 'live',
  });
});
