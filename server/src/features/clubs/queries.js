import { byId, distinct } from '../../db/batched.js';

/** Clubs that pass `narrow(query)`, each with its place, rules and organisers. */
export async function loadClubs(db, narrow) {
  const rows = await narrow(db.selectFrom('clubs').selectAll().orderBy('name')).execute();
  if (!rows.length) return [];
  const ofClubs = (table) =>
    db
      .selectFrom(table)
      .selectAll()
      .where(
        'clubId',
        'in',
        rows.map(({ id }) => id),
      );
  const places = byId(
    await db
      .selectFrom('places')
      .selectAll()
      .where('id', 'in', distinct(rows.map(({ placeId }) => placeId)))
      .execute(),
  );
  const clubs = byId(
    rows.map((row) => ({
      ...row,
      hours: JSON.parse(row.hours),
      place: places.get(row.placeId),
      sessionRules: [],
      people: [],
    })),
  );
  for (const rule of await ofClubs('sessionRules')
    .orderBy('weekday')
    .orderBy('startTime')
    .execute())
    clubs.get(rule.clubId).sessionRules.push(rule);
  for (const person of await ofClubs('organisers').execute())
    clubs.get(person.clubId).people.push(person);
  return [...clubs.values()];
}

export const withId = (id) => (query) => query.where('id', '=', id);

export const involving = (userId) => (query) =>
  query.where('id', 'in', (eb) =>
    eb.selectFrom('organisers').select('clubId').where('userId', '=', userId),
  );

export const verifiedIn = (cells) => (query) =>
  query.where('verification', '=', 'verified').where('cell', 'in', cells);

export const awaitingReview = (query) =>
  query.where((eb) =>
    eb.or([
      eb('verification', '=', 'pending'),
      eb('id', 'in', eb.selectFrom('organisers').select('clubId').where('state', '=', 'claiming')),
    ]),
  );

export const insertClub = (tx, row) => tx.insertInto('clubs').values(row).execute();
export const updateClub = (tx, id, changes) =>
  tx.updateTable('clubs').set(changes).where('id', '=', id).execute();

export async function replaceRules(tx, clubId, rules) {
  await tx.deleteFrom('sessionRules').where('clubId', '=', clubId).execute();
  if (rules.length)
    await tx
      .insertInto('sessionRules')
      .values(rules.map((rule) => ({ ...rule, clubId })))
      .execute();
}

export const saveOrganiser = (tx, row) =>
  tx
    .insertInto('organisers')
    .values(row)
    .onConflict((conflict) => conflict.columns(['clubId', 'userId']).doUpdateSet(row))
    .execute();
