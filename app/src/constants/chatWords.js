import { QUOTAS } from '@local-chess/domain';

export const inboxWords = {
  title: 'Messages',
  tabWithUnread: (label, count) => `${label}, ${count} unread`,
  search: 'Search conversations',
  compose: 'New message',
  empty: 'No messages yet',
  emptyHint: "Open a player's profile and choose Message to start a conversation.",
  noMatch: 'No conversation with that name',
  noMatchHint: 'Check the spelling, or start a new one.',
  mine: (text) => `You: ${text}`,
  draft: (text) => `Draft: ${text}`,
  unsent: (text) => `Not sent: ${text}`,
  unread: (count) => `${count} unread`,
  muted: 'Muted',
  blocked: 'Blocked',
};

export const recipientWords = {
  sendMeetup: 'Send in a message',
  search: (city) => `Search friends and ${city}`,
  nobody: 'Nobody to write to yet',
  nobodyHint: 'Friends and players in your city are listed here. Send your link to bring one in.',
  noMatch: 'No player with that name',
  message: 'Message',
  messageHost: 'Message host',
};

export const threadWords = {
  title: 'Conversation',
  empty: (name) => `Say hello to ${name}`,
  emptyHint: 'Suggest a game, or send a meetup that you are going to.',
  today: 'Today',
  yesterday: 'Yesterday',
  unreadMarker: 'New messages',
  typing: (name) => `${name} is typing…`,
  toLatest: 'Jump to latest',
  you: 'You',
  meetup: 'Meetup',
  statuses: { sending: 'Sending', sent: 'Sent', read: 'Read', failed: 'Not sent' },
  optionsHint: 'Opens the options for this message',
  messageOptions: 'Message',
  retry: 'Retry',
  discard: 'Delete',
  copy: 'Copy text',
  copied: 'Copied',
  copyFailed: 'The text could not be copied.',
  reportMessage: 'Report message',
  messageFrom: (name) => `a message from ${name}`,
  options: 'Conversation options',
  profile: 'View profile',
  mute: 'Mute',
  muteHint: 'Messages still arrive, without an alert.',
  unmute: 'Unmute',
  stranger: (name) => `${name} is not one of your friends. Do you want to reply?`,
  reply: 'Reply',
  blocked: (name) => `You blocked ${name}. To report a message, tap it.`,
};

export const composerWords = {
  label: 'Your message',
  placeholder: 'Write a message',
  send: 'Send',
  disconnected: 'Not connected. Your draft is kept, and you can send it once you are back.',
  wait: (seconds) => `That was a lot of messages. You can send again in ${seconds} s.`,
  sendMeetup: 'Send a meetup',
  noMeetups: 'No meetups to send',
  noMeetupsHint: 'Those that you host or go to are listed here.',
};

/** Why a message failed, beyond the domain's `MESSAGE_REFUSALS`. */
export const SEND_FAILURES = {
  messages: `You can send ${QUOTAS.messages.max} messages a minute.`,
  newThreads: `You can write to ${QUOTAS.newThreads.max} new players a day. Try again tomorrow.`,
};

export const messagePrivacyWords = {
  title: 'Who can message me',
  audiences: {
    city: { label: 'My city and friends', hint: 'Players in your city, and friends anywhere.' },
    friends: { label: 'Friends only', hint: 'Others must become your friend first.' },
  },
};
