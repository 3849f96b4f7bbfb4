import { EVENT_CHANGES, NOTICE_TYPES } from '@local-chess/domain';
import { describeNotice } from './notices';

const plan = {
  startLocal: '2027-03-30T19:00',
  endLocal: '2027-03-30T21:00',
  zoneName: 'CEST',
  placeName: 'Café Zugzwang',
};
const moveTo = (changes) =>
  describeNotice({
    type: 'eventChange',
    detail: { change: 'moved', from: plan, to: { ...plan, ...changes } },
  }).move;

test('every type of notice and every change has words of its own', () => {
  const notices = [
    { type: 'fromANewerServer' },
    ...NOTICE_TYPES.filter((type) => type !== 'eventChange').map((type) => ({ type })),
    ...EVENT_CHANGES.map((change) => ({ type: 'eventChange', detail: { change } })),
  ];
  const headlines = notices.map((notice) => describeNotice(notice).headline);
  expect(new Set(headlines).size).toBe(notices.length);
});

test('a move names the places only when they differ', () => {
  expect(moveTo({ startLocal: '2027-03-30T20:00' }).now).not.toContain('Zugzwang');
  expect(moveTo({ placeName: 'The library' })).toEqual({
    was: expect.stringContaining('Café Zugzwang'),
    now: expect.stringContaining('The library'),
  });
});

test('a moved pin with the same name and time shows no comparison', () => {
  expect(moveTo({})).toBeNull();
});
