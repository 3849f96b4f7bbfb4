import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@local-chess/domain';
import { startFakeProviders } from '../../testing/fakeProviders.js';
import { startWorld } from '../../testing/world.js';

async function ratedWorld(t) {
  const fake = await startFakeProviders();
  t.after(fake.close);
  const world = await startWorld(t, fake.settings);
  const ann = await world.player();
  return {
    fake,
    world,
    ann,
    link: (source, handle, more) => ann.put(`/me/ratings/${source}`, { handle, ...more }),
  };
}

test('only played speeds are kept, and a pasted address works', async (t) => {
  const { fake, link } = await ratedWorld(t);
  const { body } = await link('lichess', ' https://lichess.org/@/Fixture-NewPawn/all ');
  assert.deepEqual(
    [body.handle, body.ratings, body.provisional],
    ['Fixture-NewPawn', { blitz: 1384 }, ['blitz']],
  );
  assert.deepEqual(Object.keys((await link('chesscom', 'Fixture_Knight42')).body.ratings), [
    'bullet',
    'blitz',
    'rapid',
  ]);
  assert.deepEqual((await link('fide', '1234567', { ratings: { classical: 1800 } })).body.ratings, {
    classical: 1800,
  });
  assert.match(fake.requests[0].userAgent, /^LocalChess/);
});

test('an unknown or closed name is not found, but a fault of the provider is not taken for one', async (t) => {
  const { fake, link } = await ratedWorld(t);
  for (const source of ['lichess', 'chesscom']) {
    for (const handle of ['fixture-nobody', 'fixtureclosed9'])
      assert.equal((await link(source, handle)).body.error.message, 'Not found');
  }
  fake.override = { status: 404, body: '{"message":"An internal error has occurred."}' };
  assert.equal((await link('chesscom', 'someone')).body.fetchedAt, null);
  fake.override = { status: 404, body: '<html>' };
  assert.equal((await link('lichess', 'someone')).body.fetchedAt, null);
});

test('a failed refresh keeps the last value, a 429 is respected, and privacy still changes', async (t) => {
  const { fake, world, ann, link } = await ratedWorld(t);
  const { body: first } = await link('lichess', 'fixture_rook42');
  const seenBy = async (player) => (await player.get(`/users/${ann.id}`)).body.ratings;
  async function nextDay() {
    world.clock.advance(DAY_MS);
    await world.services.jobs.runDue();
  }
  fake.override = { status: 429 };
  await nextDay();
  assert.deepEqual(await seenBy(ann), [first]);
  const ben = await world.player();
  await ben.put('/me/ratings/lichess', { handle: 'fixturerapidonly' });
  await link('lichess', 'fixture_rook42', { isPrivate: true });
  assert.equal(fake.requests.length, 2);
  assert.deepEqual(await seenBy(ben), []);

  fake.override = null;
  await nextDay();
  assert.equal((await seenBy(ann))[0].fetchedAt, '2027-01-08T12:00:00.000Z');
  assert.equal(fake.requests.at(-1).path, '/api/users');
});
