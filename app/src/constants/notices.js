/** The icon and tone of each kind of notice: its type, or for an `eventChange` its change. */
export const NOTICE_LOOKS = {
  nearbyMeetup: { icon: 'location', tone: 'primary' },
  friendRsvp: { icon: 'people', tone: 'primary' },
  newMessage: { icon: 'chatbubble', tone: 'secondary' },
  clubNews: { icon: 'trophy', tone: 'secondary' },
  clubReview: { icon: 'shield-checkmark', tone: 'secondary' },
  friendRequest: { icon: 'person-add', tone: 'primary' },
  friendAccepted: { icon: 'people', tone: 'success' },
  invitation: { icon: 'mail', tone: 'primary' },
  seatOpened: { icon: 'ticket', tone: 'success' },
  newAttendee: { icon: 'checkmark-circle', tone: 'success' },
  seriesEnding: { icon: 'repeat', tone: 'warning' },
  moved: { icon: 'time', tone: 'warning' },
  cancelled: { icon: 'close-circle', tone: 'error' },
  note: { icon: 'megaphone', tone: 'secondary' },
  removed: { icon: 'remove-circle', tone: 'error' },
  unavailable: { icon: 'eye-off', tone: 'error' },
  unknown: { icon: 'notifications', tone: 'primary' },
};

export const SWITCH_ICONS = {
  nearbyMeetup: 'location-outline',
  friendRsvp: 'people-outline',
  newMessage: 'chatbubble-outline',
  friendRequest: 'person-add-outline',
  eventChange: 'calendar-outline',
  clubNews: 'trophy-outline',
};
