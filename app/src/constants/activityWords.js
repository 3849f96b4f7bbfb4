export const activityWords = {
  title: 'Activity',
  settings: 'Notification settings',
  unread: 'New',
  emptyTitle: 'Nothing new yet',
  emptyHint: 'Changes to your meetups, invitations and friend requests will show here.',
  was: 'Was',
  now: 'Now',
  someone: 'A player',
  theHost: 'The host',
  someEvent: 'an event',
  channel: 'Meetups and friends',
  quote: (text) => `“${text}”`,
  change: (was, now) => `Was ${was}. Now ${now}.`,

  notices: {
    nearbyMeetup: ({ title }) => `New meetup near you: ${title}`,
    friendRsvp: ({ who, title }) => `${who} is going to ${title}`,
    newMessage: ({ who }) => `${who} sent you a message`,
    clubNews: ({ title }) => `New tournament at a club where you play: ${title}`,
    clubReview: ({ title, change }) =>
      ({
        verified: `${title} is verified and on the map`,
        rejected: `A moderator rejected ${title}`,
        pending: `A moderator is checking ${title} again`,
        claimReopened: `A moderator is checking your claim to ${title} again`,
        claimApproved: `You now organise ${title}`,
        claimRejected: `Your claim to ${title} was rejected`,
      })[change] ?? `A moderator reviewed ${title}`,
    friendRequest: ({ who }) => `${who} sent you a friend request`,
    friendAccepted: ({ who }) => `${who} is now your friend`,
    invitation: ({ who, title }) => `${who} invited you to ${title}`,
    seatOpened: ({ title }) => `A seat opened at ${title}`,
    newAttendee: ({ who, title }) => `${who} is coming to ${title}`,
    seriesEnding: ({ title }) => `${title} is running out of dates. Add more weeks?`,
    moved: ({ title }) => `${title} has moved`,
    cancelled: ({ title }) => `${title} was cancelled`,
    note: ({ host, title }) => `${host} left a note on ${title}`,
    removed: ({ title }) => `The host removed you from ${title}`,
    unavailable: () => 'An event you were going to is no longer available',
    unknown: () => 'There is news for you',
  },
};

export const notificationWords = {
  title: 'Notifications',
  alwaysListed:
    'Whatever you choose here, changes to your own plans, invitations and friend requests always show in Activity.',
  delivery: {
    phone:
      'Alerts arrive at once while the app is open. When it is closed, your phone checks for them only now and then.',
    browser: 'In a browser, alerts show as a banner while this page is open.',
  },
  unasked: 'Your phone needs your permission to show these alerts.',
  allow: 'Allow',
  denied: 'Alerts from this app are turned off in your phone’s settings.',
  openSettings: 'Open settings',
  offline: 'You are offline. Connect to change these.',
  notSaved: 'That change was not saved.',
  switches: {
    nearbyMeetup: {
      label: 'Nearby meetups',
      hint: 'New within 50 km of your city, three a day at most',
    },
    friendRsvp: { label: 'Friends’ RSVPs', hint: 'A friend is going to an event' },
    newMessage: { label: 'New messages', hint: 'Someone writes to you' },
    friendRequest: { label: 'Friend requests', hint: 'Requests, and invitations from friends' },
    eventChange: { label: 'Event changes', hint: 'Moves, cancellations and notes from the host' },
    clubNews: { label: 'Club news', hint: 'New tournaments at clubs where you have played' },
  },
};
