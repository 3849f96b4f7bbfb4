import { clubsPassing, clubsWithDates, withClubPins } from './clubListing';

const place = { name: 'Old Library', lat: 52.5, lng: 13.4 };
const rook = { id: 'rook', name: 'Rook Club', place, sessionRules: [{ timeControl: 'rapid' }] };
const quiet = { id: 'quiet', name: 'Quiet Club', place, sessionRules: [] };
const session = (id, startAt) => ({ id, type: 'session', clubId: 'rook', startAt });

test('clubs follow the type chip, and their sessions the time-control chip', () => {
  expect(clubsPassing([rook, quiet], {})).toEqual([rook, quiet]);
  expect(clubsPassing([rook, quiet], { type: ['meetup'] })).toEqual([]);
  expect(clubsPassing([rook, quiet], { type: ['club'], timeControl: ['rapid'] })).toEqual([rook]);
  expect(clubsPassing([rook, quiet], { timeControl: ['blitz'] })).toEqual([]);
});

test('this week keeps only the clubs with a session in it', () => {
  const pins = [session('a', '2027-01-05T18:00:00Z')];
  expect(clubsWithDates([rook, quiet], pins, { thisWeek: true })).toEqual([rook]);
});

test("a club's pin replaces its sessions and leaves its tournaments", () => {
  const tournament = { id: 'open', type: 'tournament', clubId: 'rook' };
  const pins = [
    session('b', '2027-01-12T18:00:00Z'),
    tournament,
    session('a', '2027-01-05T18:00:00Z'),
  ];
  expect(withClubPins(pins, [rook])).toMatchObject([
    tournament,
    { id: 'rook', type: 'club', startAt: '2027-01-05T18:00:00Z' },
  ]);
});
