import { HOUR_MS } from '@local-chess/domain';
import { wipeDevice } from './deviceStore';
import { fetchEvent } from './events';
import { scheduleReminder } from './reminders';
import { syncReminders } from './syncReminders';

const mockSchedule = new Map();

jest.mock('./events');
jest.mock('expo-notifications', () => ({
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getAllScheduledNotificationsAsync: async () => [...mockSchedule.values()],
  scheduleNotificationAsync: async (request) => mockSchedule.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (identifier) => mockSchedule.delete(identifier),
}));

const START = Date.now() + 5 * HOUR_MS;

const event = (overrides) => ({
  id: 'blitz',
  title: 'Blitz at the café',
  place: { name: 'Café Zugzwang' },
  startLocal: '2027-03-30T19:00',
  startAt: new Date(START).toISOString(),
  endAt: new Date(START + 8 * HOUR_MS).toISOString(),
  state: 'live',
  capacity: 8,
  goingCount: 1,
  isGoing: true,
  ...overrides,
});

const ringTimes = () => [...mockSchedule.values()].map(({ trigger }) => trigger.date);

beforeEach(async () => {
  mockSchedule.clear();
  await scheduleReminder(event());
});

test('a reminder moves with its event', async () => {
  fetchEvent.mockResolvedValue(event({ startAt: new Date(START + 3 * HOUR_MS).toISOString() }));
  await syncReminders();
  expect(ringTimes()).toEqual([START + 2 * HOUR_MS]);
});

test.each([
  ['the event is cancelled', async () => event({ state: 'cancelled' })],
  ['the player is no longer going', async () => event({ isGoing: false })],
  ['the event is gone', () => Promise.reject({ code: 'not_found' })],
])('a reminder is dropped when %s', async (_when, reply) => {
  fetchEvent.mockImplementation(reply);
  await syncReminders();
  expect(ringTimes()).toEqual([]);
});

test('a reminder outlives a lost network', async () => {
  fetchEvent.mockRejectedValue({ code: 'offline' });
  await syncReminders();
  expect(ringTimes()).toEqual([START - HOUR_MS]);
});

test('signing out clears reminders, also during a sync', async () => {
  fetchEvent.mockImplementation(() => wipeDevice().then(event));
  await syncReminders();
  expect(ringTimes()).toEqual([]);
});
