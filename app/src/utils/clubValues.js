import { newClub } from '@local-chess/domain';
import { z } from 'zod';
import { WEEKDAYS } from '../constants/clubWords';
import { placeOf, placeProblems } from './meetupSchema';

const USUAL_HOURS = { open: '18:00', close: '22:00' };

export const BLANK_HOURS = { open: '', close: '' };

export const BLANK_SESSION = {
  weekday: WEEKDAYS[0].value,
  startTime: '19:00',
  durationMin: '180',
  timeControl: 'mixed',
  capacity: '20',
};

/** The form's values for a club, or for a new one. `days` follows the order of `WEEKDAYS`. */
export const valuesOfClub = (club) => ({
  name: club?.name ?? '',
  placeMode: 'search',
  venue: club?.place ?? null,
  coordinates: '',
  placeName: '',
  address: '',
  days: WEEKDAYS.map(({ value }) => {
    const spans = (club?.hours ?? [])
      .filter(({ weekday }) => weekday === value)
      .map(({ open, close }) => ({ open, close }));
    return { isOpen: spans.length > 0, spans: spans.length > 0 ? spans : [{ ...USUAL_HOURS }] };
  }),
  contactPhone: club?.contactPhone ?? '',
  contactWebsite: club?.contactWebsite ?? '',
  // The form library keeps `id` for its own row keys.
  sessionRules: (club?.sessionRules ?? []).map(({ id, ...rule }) => ({
    ...rule,
    ruleId: id,
    durationMin: String(rule.durationMin),
    capacity: String(rule.capacity),
  })),
});

/** A number pad has no colon, so `9`, `930` and `9.30` are times too. */
function clockTimeOf(text) {
  const [, hour, minute = '00'] = /^(\d{1,2})[:.]?(\d\d)?$/.exec(text.trim()) ?? [];
  return hour ? `${hour.padStart(2, '0')}:${minute}` : text;
}

const websiteOf = (text) => (/^[\w-]+(\.[\w-]+)+(\/|$)/.test(text) ? `https://${text}` : text);

export const clubFieldsOf = (values) => ({
  name: values.name.trim(),
  place: placeOf(values),
  hours: WEEKDAYS.flatMap(({ value: weekday }, index) => {
    const { isOpen, spans } = values.days[index];
    if (!isOpen) return [];
    return spans.map(({ open, close }) => ({
      weekday,
      open: clockTimeOf(open),
      close: clockTimeOf(close),
    }));
  }),
  contactPhone: values.contactPhone.trim() || null,
  contactWebsite: websiteOf(values.contactWebsite.trim()) || null,
  sessionRules: values.sessionRules.map(({ ruleId, ...rule }) => ({
    ...rule,
    id: ruleId,
    startTime: clockTimeOf(rule.startTime),
    durationMin: Number(rule.durationMin),
    capacity: Number(rule.capacity),
  })),
});

function formPathOf(path, { hours }) {
  const [name, index, part] = path;
  if (name !== 'hours' || index === undefined) return path;
  const { weekday } = hours[index];
  const day = WEEKDAYS.findIndex(({ value }) => value === weekday);
  return ['days', day, 'spans', index - hours.findIndex((span) => span.weekday === weekday), part];
}

const clubWithoutPlace = newClub.omit({ place: true });

/** The domain's rules, applied to the form's values. */
export const clubFormSchema = z.any().superRefine((values, context) => {
  const fields = clubFieldsOf(values);
  const problems = clubWithoutPlace.safeParse(fields).error?.issues ?? [];
  for (const { path, message } of [...problems, ...placeProblems(values)]) {
    context.addIssue({ code: 'custom', path: formPathOf(path, fields), message });
  }
});
