import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  eventState,
  isUnderWay,
  rsvpRefusal,
  seatsLeft,
  setsNeeded,
  startProblem,
  stateNow,
} from './events.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './limits.js';

const START = Date.parse('2027-03-30T17:00Z');
const END = START + 2 * HOUR_MS;
const event = { startAt: START, endAt: END, capacity: 4, goingCount: 3 };

test('the last seat makes an event full', () => {
  assert.equal(eventState(event, START), 'live');
  assert.equal(eventState({ ...event, goingCount: 4 }, START), 'full');
  assert.equal(seatsLeft(event), 1);
});

test('an event is under way from its start, and has ended at its end', () => {
  const underWay = [START - 1, START, END - 1, END].map((now) => isUnderWay(event, now));
  assert.deepEqual(underWay, [false, true, true, false]);
  assert.equal(eventState(event, END - 1), 'live');
  assert.equal(eventState({ ...event, goingCount: 4 }, END), 'ended');
});

test('cancelling a hidden event does not show it again', () => {
  assert.equal(eventState({ ...event, isHidden: true, isCancelled: true }, START), 'hidden');
});

test('a cached event ends with the clock, unless it was cancelled', () => {
  assert.equal(stateNow({ ...event, state: 'live' }, END), 'ended');
  assert.equal(stateNow({ ...event, state: 'cancelled' }, END), 'cancelled');
});

test('a refused RSVP gives the reason that waiting would not cure', () => {
  assert.equal(rsvpRefusal({ state: 'live' }), null);
  assert.equal(rsvpRefusal({ state: 'full' }), 'full');
  assert.equal(rsvpRefusal({ state: 'full', wasRemoved: true }), 'removed');
  assert.equal(rsvpRefusal({ state: 'cancelled', wasRemoved: true }), 'cancelled');
  assert.equal(rsvpRefusal({ state: 'live', isSuspended: true }), 'suspended');
});

test('a meetup starts 15 minutes to 60 days ahead, a tournament up to a year', () => {
  const problem = (lead, type) => startProblem(START + lead, START, type);
  assert.match(problem(15 * MINUTE_MS - 1), /15 minutes/);
  assert.equal(problem(15 * MINUTE_MS), null);
  assert.equal(problem(60 * DAY_MS), null);
  assert.match(problem(60 * DAY_MS + 1), /60 days/);
  assert.equal(problem(365 * DAY_MS, 'tournament'), null);
});

test('two players share a set, and a venue with boards needs none', () => {
  const needed = [0, 1, 2, 3, 4].map((goingCount) => setsNeeded({ goingCount, sets: 0 }));
  assert.deepEqual(needed, [0, 1, 1, 1, 2]);
  assert.equal(setsNeeded({ goingCount: 4, sets: 3 }), 0);
  assert.equal(setsNeeded({ goingCount: 8, sets: 0, venueHasBoards: true }), 0);
});
