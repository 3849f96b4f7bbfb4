import { activityWords as words } from '../constants/activityWords';
import { NOTICE_LOOKS } from '../constants/notices';
import { formatClock, formatDay, formatLocal } from './eventTime';

function kindOf({ type, detail }) {
  const kind = type === 'eventChange' ? detail?.change : type;
  // A newer server may send kinds that this build has never heard of.
  return kind in NOTICE_LOOKS ? kind : 'unknown';
}

/** Both sides of a move. The place and the zone are named only when they changed. */
function moveOf({ from, to }) {
  if (!from || !to) return null;
  const hasNewPlace = from.placeName !== to.placeName;
  const side = ({ startLocal, endLocal, zoneName, placeName }) => {
    const isSameDay = endLocal && formatDay(endLocal) === formatDay(startLocal);
    const end = endLocal && (isSameDay ? formatClock(endLocal) : formatLocal(endLocal));
    const span = [formatLocal(startLocal), end].filter(Boolean).join(' – ');
    const time = from.zoneName === to.zoneName ? span : `${span} ${zoneName}`;
    return hasNewPlace ? `${time} · ${placeName}` : time;
  };
  const move = { was: side(from), now: side(to) };
  // A pin can move while its name and the time stay, which leaves nothing to compare in words.
  return move.was === move.now ? null : move;
}

/** A notice as `{icon, tone, headline, when, move, quote}`, for the Activity list and for alerts. */
export function describeNotice(notice) {
  const kind = kindOf(notice);
  const detail = notice.detail ?? {};
  const name = notice.actor?.displayName;
  return {
    ...NOTICE_LOOKS[kind],
    headline: words.notices[kind]({
      who: name ?? words.someone,
      host: name ?? words.theHost,
      title: detail.title || words.someEvent,
      change: detail.change,
    }),
    // A weekly meetup has one title for all its dates. A move names both of its own.
    when: detail.startLocal && kind !== 'moved' ? formatLocal(detail.startLocal) : null,
    move: kind === 'moved' ? moveOf(detail) : null,
    quote: detail.text ? words.quote(detail.text) : null,
  };
}

/** The title and body of the alert for a notice. */
export function alertFor(notice) {
  const { icon, headline, when, move, quote } = describeNotice(notice);
  const body = move ? words.change(move.was, move.now) : [when, quote].filter(Boolean).join(' · ');
  return { icon, title: headline, body: body || null };
}

/** The little that a tap needs, so that no more than this is left with the system. */
export const tapDataOf = ({ type, eventId, actor, detail }) => ({
  type,
  eventId,
  playerId: actor?.id,
  clubId: detail?.clubId,
});

/** The route that a tap opens, as arguments for `navigate`, or null when there is none. */
export function destinationOf({ type, eventId, playerId, clubId }) {
  if (type === 'newMessage' && playerId) return ['Thread', { userId: playerId }];
  if (eventId) return ['Event', { id: eventId }];
  if (clubId) return ['Club', { id: clubId }];
  return playerId ? ['Player', { id: playerId }] : null;
}
