import { LISTING_TYPES, SKILL_LEVELS, TIME_CONTROLS } from '@local-chess/domain';

export const SKILLS = {
  beginner: { label: 'Beginner', icon: 'leaf-outline', hint: 'Learning, or under about 1200' },
  intermediate: { label: 'Intermediate', icon: 'trending-up-outline', hint: 'About 1200 to 1700' },
  advanced: { label: 'Advanced', icon: 'ribbon-outline', hint: 'About 1700 to 2100' },
  expert: { label: 'Expert', icon: 'star-outline', hint: 'Above about 2100' },
};

export const SPEEDS = {
  bullet: {
    label: 'Bullet',
    icon: 'rocket-outline',
    hint: 'Under 3 minutes each, like 1+0 or 2+1',
  },
  blitz: { label: 'Blitz', icon: 'flash-outline', hint: '3 to 10 minutes each, like 3+2 or 5+0' },
  rapid: { label: 'Rapid', icon: 'timer-outline', hint: '10 to 60 minutes each, like 15+10' },
  classical: {
    label: 'Classical',
    icon: 'hourglass-outline',
    hint: 'An hour or more each, like 90+30',
  },
  mixed: { label: 'Mixed', icon: 'shuffle-outline', hint: 'Agree at the board, or use no clock' },
};

export const TYPES = {
  meetup: { label: 'Meetup', icon: 'cafe-outline', tone: 'primary' },
  tournament: { label: 'Tournament', icon: 'trophy-outline', tone: 'warning' },
  session: { label: 'Club session', icon: 'business-outline', tone: 'secondary' },
  club: { label: 'Club', icon: 'business-outline', tone: 'secondary' },
};

export const BAND_LABELS = { '<5': '<5 km', '5-20': '5–20 km', '20-50': '20–50 km' };

const optionsOf = (values, details) => values.map((value) => ({ value, ...details[value] }));

export const SKILL_OPTIONS = optionsOf(SKILL_LEVELS, SKILLS);
export const TIME_CONTROL_OPTIONS = optionsOf(TIME_CONTROLS, SPEEDS);
export const LISTING_TYPE_OPTIONS = optionsOf(LISTING_TYPES, TYPES);

export function skillRangeLabel({ skillMin, skillMax }) {
  if (skillMin === skillMax) return SKILLS[skillMin].label;
  if (skillMin === SKILL_LEVELS[0] && skillMax === SKILL_LEVELS.at(-1)) return 'All levels';
  return `${SKILLS[skillMin].label}–${SKILLS[skillMax].label}`;
}
