import assert from 'node:assert/strict';
import { test } from 'node:test';
import { messageRefusal } from './messaging.js';

const ann = { id: 'ann', cityId: 1, status: 'active' };
const ben = { id: 'ben', cityId: 1, whoCanMessage: 'city' };

test('strangers can write within a city, friends anywhere', () => {
  assert.equal(messageRefusal(ann, ben, {}), null);
  assert.equal(messageRefusal(ann, { ...ben, cityId: 2 }, {}), 'otherCity');
  assert.equal(messageRefusal(ann, { ...ben, cityId: 2 }, { areFriends: true }), null);
});

test('a player can take messages from friends only', () => {
  const reserved = { ...ben, whoCanMessage: 'friends' };
  assert.equal(messageRefusal(ann, reserved, {}), 'friendsOnly');
  assert.equal(messageRefusal(ann, reserved, { areFriends: true }), null);
});

test('a block looks the same as a deleted account', () => {
  assert.equal(messageRefusal(ann, ben, { isBlocked: true }), 'unavailable');
  assert.equal(messageRefusal(ann, undefined, {}), 'unavailable');
});

test('a suspended player cannot write even to a friend', () => {
  const suspended = { ...ann, status: 'suspended' };
  assert.equal(messageRefusal(suspended, ben, { areFriends: true }), 'suspended');
});
