import { openDatabase } from './db/index.js';
import { createJobs } from './db/jobs.js';
import { createQuotas } from './db/quotas.js';
import { createAccount } from './features/account/service.js';
import { createAuth } from './features/auth/service.js';
import { createBlocks } from './features/blocks/service.js';
import { createChat } from './features/chat/service.js';
import { createClubs } from './features/clubs/service.js';
import { createEvents } from './features/events/service.js';
import { createFriends } from './features/friends/service.js';
import { createModeration } from './features/moderation/service.js';
import { createNotifications } from './features/notifications/service.js';
import { createPlaces } from './features/places/service.js';
import { createPlayers } from './features/players/service.js';
import { createProfiles } from './features/profiles/service.js';
import { createRatings } from './features/ratings/service.js';
import { createBus } from './realtime/bus.js';
import { createVisibility } from './visibility/index.js';

// Lowest floor first: each is given only those before it.
const BUILDERS = {
  bus: createBus,
  jobs: createJobs,
  quotas: createQuotas,
  visibility: createVisibility,
  auth: createAuth,
  players: createPlayers,
  places: createPlaces,
  notifications: createNotifications,
  friends: createFriends,
  ratings: createRatings,
  events: createEvents,
  chat: createChat,
  clubs: createClubs,
  profiles: createProfiles,
  account: createAccount,
  blocks: createBlocks,
  moderation: createModeration,
};

/** Opens the database and builds every service on `{config, clock, mailer, gazetteer, print, log}`. */
export async function createServices(outside) {
  const services = { ...outside, ...(await openDatabase(outside.config)) };
  for (const [name, build] of Object.entries(BUILDERS))
    services[name] = await build({ ...services });
  return services;
}
