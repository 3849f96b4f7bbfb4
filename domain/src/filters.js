import { SKILL_LEVELS } from './enums.js';

/**
 * The last instant of the coming Sunday in the device's zone. On a Sunday it is the next one,
 * so that a meetup posted late that evening still counts as this week.
 */
export function endOfThisWeek(now) {
  const end = new Date(now);
  end.setDate(end.getDate() + 7 - end.getDay());
  end.setHours(23, 59, 59, 999);
  return end;
}

export const skillRank = (level) => SKILL_LEVELS.indexOf(level);

const suitsSkill = ({ skillMin, skillMax }, level) =>
  skillRank(skillMin) <= skillRank(level) && skillRank(level) <= skillRank(skillMax);

export const suitsTimeControls = (timeControl, wanted) =>
  !wanted?.length || timeControl === 'mixed' || wanted.includes(timeControl);

export const listingType = (eventType) => (eventType === 'session' ? 'club' : eventType);

/**
 * Whether an event passes the chips: `skill`, the lists `timeControl` and `type`, and `until`.
 * A missing or empty filter passes everything. Instants are ISO strings or milliseconds.
 */
export function matchesFilters(event, { skill, timeControl, type, until }, now) {
  if (skill && !suitsSkill(event, skill)) return false;
  if (!suitsTimeControls(event.timeControl, timeControl)) return false;
  if (type?.length && !type.includes(listingType(event.type))) return false;
  if (!until) return true;
  const start = new Date(event.startAt).getTime();
  return start >= now && start <= new Date(until).getTime();
}
