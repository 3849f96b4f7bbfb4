import { randomUUID } from 'node:crypto';
import { STAND_IN_CODE } from '@local-chess/domain';
import { bubble } from './chat.js';
import { button, field, tab } from './locators.js';

const press = (name) => (page) => button(page, name).first().click();
const openTab = (name) => (page) => tab(page, name).click();
const type = (label, text) => (page) => field(page, label).fill(text);

// A stop is what to do after the one before: a path loads afresh, and a function acts on the page.
// Its name starts with its route's, and a sheet left open is closed before the next stop.

export const signedOutTour = () => ({
  Welcome: ['/'],
  'Welcome password': [press('Use a password')],
  'Welcome code': [
    press('Use a code instead'),
    type('E-mail address', `${randomUUID()}@example.org`),
    press('Send me a code'),
    type('Code', '12'),
  ],
  Onboarding: [type('Code', STAND_IN_CODE), press('Sign in'), type('Your city', 'San')],
});

export const newcomerTour = () => ({
  'Map empty': ['/', (page) => page.getByText(/^No chess near you yet/).waitFor()],
  'Map list empty': [press('List')],
  'Players empty': [openTab('Players')],
  'Messages empty': [openTab('Messages')],
  'Activity empty': [openTab('Profile'), press(/^Activity/)],
  'Map offline': [
    press('Back'),
    openTab('Map'),
    (page) => page.context().setOffline(true),
    (page) =>
      page
        .getByText(/^Offline/)
        .first()
        .waitFor(),
  ],
});

export const tourOf = ({ wide, asker, stranger, joined, hosted, full, myClub, otherClub }) => ({
  Map: ['/', (page) => button(page, /events at/).waitFor()],
  'Map venue sheet': [press(/events at/)],
  'Map area sheet': [press(/^Berlin/)],
  'Map skill sheet': [press('Skill')],
  'Map type sheet': [press('Type')],
  'Map list': [press('List')],
  Players: [openTab(/^Players/)],
  'Players requests': [openTab(/^Requests/)],
  'Players search': [openTab('Find')],
  Messages: [openTab(/^Messages/)],
  NewConversation: [press('New message')],
  Profile: [press('Back'), openTab('Profile')],
  Activity: [press(/^Activity/)],
  EditProfile: [press('Back'), press('Edit profile')],
  Event: [`/e/${joined.id}`],
  'Event note sheet': [press(/^Note to the host/)],
  'Event question': [press('Cancel RSVP')],
  Invite: [press('Invite friends')],
  Report: [press('Back'), press(/^Report/)],
  'Event full': [`/e/${full.id}`],
  'Event hosted': [`/e/${hosted.id}`],
  'Event host note sheet': [press('Add a note')],
  'Event cancel sheet': [press('Cancel event')],
  EditMeetup: [press('Edit')],
  PostMeetup: ['/post'],
  'PostMeetup faults': [openTab('Drop a pin'), press('Post meetup')],
  MyEvents: ['/my-events'],
  Player: [`/p/${wide.id}`],
  'Player sheet': [press('More actions')],
  'Player asking': [`/p/${asker.id}`],
  Thread: [`/messages/${wide.id}`],
  'Thread options sheet': [press('Conversation options')],
  'Thread message sheet': [(page) => bubble(page, /^You: OK/).click()],
  'Thread meetup sheet': [press('Send a meetup')],
  'Thread stranger': [`/messages/${stranger.id}`],
  Club: [`/c/${otherClub.id}`],
  'Club claim sheet': [press(/^Claim this club/)],
  MyClubs: ['/my-clubs'],
  'Club organised': [`/c/${myClub.id}`],
  PostTournament: [press('Post tournament')],
  EditClub: [`/club-form/${myClub.id}`],
  Moderation: ['/moderate'],
  'Moderation claims': [openTab(/^Claims/)],
  'Moderation reports': [openTab(/^Reports/)],
  'Moderation log': [openTab('Log')],
  Settings: ['/settings'],
  'Settings city sheet': [press(/^City/)],
  'Settings password sheet': [press(/^Set a password/)],
  'Settings delete sheet': [press('Delete account')],
  NotificationSettings: [press('Notifications')],
  Privacy: [press('Back'), press('Privacy')],
  Blocked: [press('Back'), press('Blocked players')],
  Credits: [press('Back'), press('Data credits')],
  RatingLinks: ['/rating-links'],
});
