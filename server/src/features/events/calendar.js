import ical from 'ical-generator';

/** One event as iCalendar text. Its fixed UID and rising SEQUENCE let a calendar update its copy. */
export function toCalendar(event, { publicUrl, now }) {
  const calendar = ical({ prodId: { company: 'Local Chess', product: 'Local Chess' } });
  const { name, address, lat, lng } = event.place;
  calendar.createEvent({
    id: event.id,
    sequence: event.sequence,
    stamp: new Date(now),
    start: new Date(event.startAt),
    end: new Date(event.endAt),
    summary: event.title,
    description: event.description || null,
    location: {
      title: [name, address].filter(Boolean).join(', ') || event.place.cityName,
      geo: { lat, lon: lng },
    },
    status: event.isCancelled || event.isHidden ? 'CANCELLED' : 'CONFIRMED',
    url: publicUrl ? `${publicUrl}/e/${event.id}` : null,
  });
  return `${calendar}\r\n`;
}
