import { suitsTimeControls } from '@local-chess/domain';

/** The clubs that pass the type chip, and whose sessions pass the time-control chip. */
export function clubsPassing(clubs, { type, timeControl }) {
  if (type?.length && !type.includes('club')) return [];
  if (!timeControl?.length) return clubs;
  return clubs.filter(({ sessionRules }) =>
    sessionRules.some((rule) => suitsTimeControls(rule.timeControl, timeControl)),
  );
}

/** "This week" and "Friends going" ask about dates, so a club then needs a session that passed. */
export const clubsWithDates = (clubs, pins, { thisWeek, friendsGoing }) =>
  thisWeek || friendsGoing
    ? clubs.filter(({ id }) => pins.some((pin) => pin.type === 'session' && pin.clubId === id))
    : clubs;

/** One pin for each club, which stands in for its sessions and shows the time of the next. */
export function withClubPins(pins, clubs) {
  const sessionsOf = new Map(clubs.map(({ id }) => [id, []]));
  const others = [];
  for (const pin of pins)
    ((pin.type === 'session' && sessionsOf.get(pin.clubId)) || others).push(pin);

  const clubPins = clubs.map(({ id, name, place }) => {
    const sessions = sessionsOf.get(id).sort((a, b) => a.startAt.localeCompare(b.startAt));
    return {
      ...sessions[0],
      id,
      type: 'club',
      title: name,
      placeName: place.name,
      lat: place.lat,
      lng: place.lng,
      hasFriends: sessions.some((session) => session.hasFriends),
    };
  });
  return [...others, ...clubPins];
}
