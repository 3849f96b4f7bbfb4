import { z } from 'zod';
import { MESSAGE_AUDIENCES, RSVP_AUDIENCES } from '../enums.js';
import { LENGTHS, SIGN_IN_CODE } from '../limits.js';
import { DEFAULT_NOTIFICATION_PREFS } from '../notices.js';
import { line, pasted, skillLevel } from './fields.js';

const BAD_EMAIL = 'Enter an e-mail address, like name@example.org.';
export const email = z
  .string(BAD_EMAIL)
  .trim()
  .toLowerCase()
  .max(254, BAD_EMAIL)
  .regex(z.regexes.html5Email, BAD_EMAIL);

const BAD_CODE = `Enter the ${SIGN_IN_CODE.digits} digits of the code.`;
const code = pasted(BAD_CODE)
  .overwrite((text) => text.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${SIGN_IN_CODE.digits}}$`), BAD_CODE);

// Spaces count in a password, so it is the one text that is not trimmed.
const { min, max } = LENGTHS.password;
const password = z
  .string('Enter a password.')
  .refine((text) => [...text].length >= min, `Use at least ${min} characters.`)
  .refine((text) => [...text].length <= max, `Use at most ${max} characters.`);

export const codeRequest = z.object({ email });
export const codeSignIn = z.object({ email, code });
export const passwordSignIn = z.object({
  email,
  password: z
    .string('Enter your password.')
    .min(1, 'Enter your password.')
    .max(2 * max),
});
export const newPassword = z.object({ password });

export const profile = z.object({
  displayName: line(LENGTHS.displayName),
  skillLevel,
  cityId: z.int('Choose your city.').positive('Choose your city.'),
});

const privacySettings = z.object({
  whoCanMessage: z.enum(MESSAGE_AUDIENCES),
  whoSeesRsvps: z.enum(RSVP_AUDIENCES),
});

export const profileChanges = profile.extend(privacySettings.shape).partial();

export const notificationPrefs = z.object(
  Object.fromEntries(Object.keys(DEFAULT_NOTIFICATION_PREFS).map((name) => [name, z.boolean()])),
);

export const pushToken = z.object({ token: line({ min: 1, max: 512 }).nullable() });
