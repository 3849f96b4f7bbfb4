import { chunks } from '../../db/batched.js';
import { createAnnouncements } from './announcements.js';
import { createCards } from './cards.js';
import { createClubEvents } from './clubEvents.js';
import { createHosting } from './hosting.js';
import { createJoining } from './joining.js';
import { createNearby } from './nearby.js';
import { createPosting } from './posting.js';
import * as queries from './queries.js';
import { createReading } from './reading.js';
import { createSeating } from './seating.js';
import { createTakedown } from './takedown.js';

export function createEvents(services) {
  const cards = createCards(services);
  const announcements = createAnnouncements({ ...services, cards });
  const parts = { ...services, cards, announcements };
  const joining = createJoining(parts);
  const posting = createPosting(parts);
  const hosting = createHosting({ ...parts, joining, posting });

  return {
    ...createNearby(parts),
    ...createReading(parts),
    ...createClubEvents({ ...parts, hosting }),
    ...createTakedown({ ...parts, joining, hosting }),
    ...hosting,
    ...joining,
    join: createSeating(parts),
    post: posting.post,
    postIn: posting.postIn,
    spendPost: posting.spendPost,

    /** Cards hold a player's name, city, level and privacy, so a change to those renews them. */
    async playerChanged(tx, userId) {
      for (const ids of chunks(await queries.idsJoinedBy(tx, userId)))
        await queries.updateEvents(tx, ids);
    },
  };
}
