import { z } from 'zod';
import { pasted, wholeNumber } from './fields.js';

/** A username or id, also when it is pasted as a profile address or with an @. */
const handle = (pattern, message) =>
  pasted(message)
    .overwrite((text) =>
      text
        .trim()
        .replace(/^.*\/(?:@|member|profile)\/([^/?#]+).*$/i, '$1')
        .replace(/^@/, ''),
    )
    .regex(pattern, message);

const link = (handleRule) => z.object({ handle: handleRule, isPrivate: z.boolean().optional() });

// FIDE keeps no bullet list, and publishes no rating under 1400.
const fideRating = wholeNumber({ min: 1400, max: 3000 });
export const fideRatings = z
  .object({ classical: fideRating, rapid: fideRating, blitz: fideRating })
  .partial();

export const ratingLinks = {
  lichess: link(handle(/^[a-z0-9][a-z0-9_-]{0,28}[a-z0-9]$/i, 'Enter your Lichess username.')),
  chesscom: link(handle(/^[a-z0-9_-]{3,25}$/i, 'Enter your Chess.com username.')),
  fide: link(handle(/^\d{5,10}$/, 'A FIDE ID has 5 to 10 digits.')).extend({
    ratings: fideRatings.optional(),
  }),
};
