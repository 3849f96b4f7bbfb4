import { DAY_MS } from '@local-chess/domain';
import { say } from './chat.js';

export const MODERATOR_EMAIL = 'maximiliane.von.hohenzollern@schachfreunde.example.org';

const STORY =
  'Five-minute games, winner stays on. Ring twice and take the stairs to the second floor. ' +
  'Last month’s games: https://schachfreunde.example.org/partien/2026/dezember/blitzmeisterschaft';

/**
 * Fills a city with the longest and oddest content that the rules allow. `me` hosts, attends,
 * organises a club and moderates, so one player can reach every screen.
 */
export async function buildScene(server, player) {
  const me = await player({ name: 'Maximiliane von Hohenzollern-S', email: MODERATOR_EMAIL });
  const [friend, wide, asker, stranger, blocked] = await Promise.all(
    [
      'Ben',
      'Schachweltmeisterschaftsanwärt',
      '李明华·国际象棋爱好者俱乐部',
      'Zoë ♞🔥 O’Sullivan-Papadopoulos',
      'Wolfeschlegelsteinhausenberger',
    ].map((name) => player({ name })),
  );
  for (const other of [friend, wide, asker]) await other.post(`/friends/${me.id}`);
  for (const other of [friend, wide]) await me.post(`/friends/${other.id}/accept`);
  await me.put(`/blocks/${blocked.id}`);
  for (const rated of [me, wide]) {
    await rated.put('/me/ratings/fide', {
      handle: '1234567890',
      ratings: { classical: 2105, rapid: 2050, blitz: 1980 },
    });
  }

  const place = {
    name: 'Stadtteilbibliothek Friedrichshain-Kreuzberg, Lesecafé',
    address: 'Karl-Liebknecht-Straße 123, Hinterhaus, 10178 Berlin',
    lat: me.city.lat,
    lng: me.city.lng,
  };
  const post = (host, days, details) =>
    host.postMeetup({
      place,
      startAt: new Date(Date.now() + days * DAY_MS).toISOString(),
      description: STORY,
      ...details,
    });
  const joined = await post(wide, 1, {
    title: 'Thursday blitz and bughouse for newcomers, with free coffee!',
    skillMin: 'intermediate',
    skillMax: 'advanced',
  });
  const hosted = await post(me, 2, {
    title: 'Donaudampfschifffahrtsgesellschaftsschachmeisterschaftsabend',
    weeks: 2,
  });
  const full = await post(friend, 3, { title: '周末国际象棋快棋聚会 ♟️☕', capacity: 2 });
  for (const guest of [stranger, asker]) await guest.post(`/events/${full.id}/rsvp`);
  await me.post(`/events/${joined.id}/rsvp`);
  await wide.put(`/events/${joined.id}/note`, { note: 'We are upstairs, past the newspapers.' });
  await wide.patch(`/events/${joined.id}`, { durationMin: 180, place: { ...place, name: 'Café' } });
  for (const guest of [wide, asker, stranger]) await guest.post(`/events/${hosted.id}/rsvp`);
  await wide.patch(`/events/${hosted.id}/rsvp`, { bringsSet: true, note: '20 minutes late' });

  const submitClub = (organiser, name) =>
    organiser.post('/clubs', {
      name,
      place,
      hours: [{ weekday: 3, open: '18:00', close: '23:00' }],
      contactPhone: '+49 30 123456789',
      contactWebsite: 'https://schachfreunde.example.org/mitgliedschaft/probetraining',
      sessionRules: [
        { weekday: 3, startTime: '19:00', durationMin: 180, timeControl: 'rapid', capacity: 20 },
      ],
    });
  const myClub = await submitClub(me, 'Schachgesellschaft Friedrichshain-Kreuzberg von 1903 e. V.');
  const otherClub = await submitClub(friend, 'Rook Club');
  for (const { id } of [myClub, otherClub]) await me.post(`/moderation/clubs/${id}/verify`);
  await submitClub(wide, 'Betriebssportgemeinschaftsschachabteilung');
  await asker.post(`/clubs/${otherClub.id}/claim`, { note: STORY });
  await asker.post('/reports', { targetType: 'event', targetId: joined.id, reason: STORY });

  await say(server, wide, me, 'Up for a game? ♟️', STORY, `${server.url}/e/${joined.id}`);
  await say(server, me, wide, '好的，星期四见！', 'OK');
  await say(server, stranger, me, 'Hello, do you play on Sundays?');

  return { me, wide, asker, stranger, joined, hosted, full, myClub, otherClub };
}
