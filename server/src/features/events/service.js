import { chunks } from '../../db/batched.js';
import { createAnnouncements } from './announcements.js';
import { createCards } from './cards.js';
import { createHosting } from './hosting.js';
import { createJoining } from './joining.js';
import { createNearby } from './nearby.js';
import { createPosting } from './posting.js';
import * as queries from './queries.js';
import { createReading } from './reading.js';

export function createEvents(services) {
  const cards = createCards(services);
  const announcements = createAnnouncements({ ...services, cards });
  const parts = { ...services, cards, announcements };
  const joining = createJoining(parts);
  const posting = createPosting(parts);

  return {
    ...createNearby(parts),
    ...createReading(parts),
    ...createHosting({ ...parts, joining, posting }),
    ...joining,
    post: posting.post,

    /** Cards hold a player's name, city, level and privacy, so a change to those renews them. */
    async playerChanged(tx, userId) {
      for (const ids of chunks(await queries.idsJoinedBy(tx, userId)))
        await queries.updateEvents(tx, ids);
    },
  };
}
