import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { endOfThisWeek, matchesFilters } from './filters.js';
import { DAY_MS, HOUR_MS } from './limits.js';

// The week ends on the device's clock. Each test file has a process to itself.
process.env.TZ = 'America/Los_Angeles';

const SATURDAY_EVENING = Date.parse('2027-01-09T18:00-08:00');

const passes = (event, filters, now = SATURDAY_EVENING) =>
  matchesFilters(
    { type: 'meetup', timeControl: 'blitz', skillMin: 'beginner', skillMax: 'expert', ...event },
    filters,
    now,
  );
const isThisWeek = (startAt, now) => passes({ startAt }, { until: endOfThisWeek(now) }, now);

test('on Saturday in Los Angeles, Sunday 23:30 is this week and Monday is not', () => {
  assert.ok(isThisWeek('2027-01-10T23:30-08:00', SATURDAY_EVENING));
  assert.ok(!isThisWeek('2027-01-11T00:00-08:00', SATURDAY_EVENING));
});

test('on a Sunday, this week runs to the next one', () => {
  const end = endOfThisWeek(Date.parse('2027-01-10T23:50-08:00'));
  assert.equal(end.getTime(), Date.parse('2027-01-17T23:59:59.999-08:00'));
});

test('the week always ends with a Sunday, one to eight days on, when clocks change too', () => {
  const inYear = fc.integer({ min: 0, max: 365 * 24 }).map((h) => SATURDAY_EVENING + h * HOUR_MS);
  fc.assert(
    fc.property(inYear, (now) => {
      const end = endOfThisWeek(now);
      assert.deepEqual([end.getDay(), end.getHours(), end.getMinutes()], [0, 23, 59]);
      assert.ok(end - now >= DAY_MS - HOUR_MS && end - now <= 8 * DAY_MS + HOUR_MS);
    }),
    { seed: 64, numRuns: 2000 },
  );
});

test('no chips, or empty ones, pass everything', () => {
  assert.ok(passes({}, {}));
  assert.ok(passes({}, { skill: null, timeControl: [], type: [], until: null }));
});

test('a skill matches a range that includes it, at both ends', () => {
  const event = { skillMin: 'intermediate', skillMax: 'advanced' };
  const matches = ['beginner', 'intermediate', 'advanced', 'expert'].map((skill) =>
    passes(event, { skill }),
  );
  assert.deepEqual(matches, [false, true, true, false]);
});

test('a mixed event matches every time control', () => {
  assert.ok(passes({ timeControl: 'mixed' }, { timeControl: ['classical'] }));
  assert.ok(passes({ timeControl: 'blitz' }, { timeControl: ['rapid', 'blitz'] }));
  assert.ok(!passes({ timeControl: 'blitz' }, { timeControl: ['classical'] }));
});

test('sessions belong to the club chip', () => {
  assert.ok(passes({ type: 'session' }, { type: ['club'] }));
  assert.ok(!passes({ type: 'session' }, { type: ['meetup', 'tournament'] }));
});

test('an event must pass every chip at once', () => {
  assert.ok(!passes({}, { skill: 'expert', timeControl: ['blitz'], type: ['tournament'] }));
});
