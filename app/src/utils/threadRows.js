import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { threadWords as words } from '../constants/chatWords';
import { formatDeviceClock } from './eventTime';
import { readMarks } from './history';

const MEETUP_LINK = /https?:\/\/\S+\/e\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\b/;

export const linkedEventId = (text) => text.match(MEETUP_LINK)?.[1] ?? null;

/** The text to show where a card, or the word "Meetup", takes the place of the link. */
export const withoutMeetupLink = (text) => text.replace(MEETUP_LINK, '').trim() || words.meetup;

export const messageClock = formatDeviceClock;

export function messageDay(sentAt, now) {
  const date = new Date(sentAt);
  const year = isSameYear(date, now) ? undefined : 'numeric';
  return (
    [words.today, words.yesterday][Math.max(0, differenceInCalendarDays(now, date))] ??
    date.toLocaleDateString(undefined, { weekday: 'short', day: 'numeric', month: 'short', year })
  );
}

export const messageMoment = (sentAt, now) =>
  isSameDay(new Date(sentAt), now) ? messageClock(sentAt) : messageDay(sentAt, now);

/** A thread's bubbles, newest first: the unsent ones, then the server's in the server's order. */
export function threadRows({ messages, unsent, otherId, otherName, firstUnreadSeq }) {
  const marks = readMarks(messages);
  const storedIds = new Set(messages.map(({ id }) => id));
  const rows = [
    ...unsent
      .filter(({ id }) => !storedIds.has(id))
      .map((message) => ({ ...message, isMine: true }))
      .reverse(),
    ...messages.map((message) => ({
      ...message,
      isMine: message.senderId !== otherId,
      otherName,
      status: message.seq <= marks[message.senderId] ? 'read' : 'sent',
      startsUnread: message.seq === firstUnreadSeq,
    })),
  ];
  const days = rows.map(({ sentAt }) => new Date(sentAt).setHours(0, 0, 0, 0));
  rows.forEach((row, index) => (row.startsDay = days[index] !== days[index + 1]));
  return rows;
}
