export async function up(db) {
  await db.schema
    .createTable('places')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('name', 'text', (column) => column.notNull())
    .addColumn('address', 'text', (column) => column.notNull())
    .addColumn('lat', 'double precision', (column) => column.notNull())
    .addColumn('lng', 'double precision', (column) => column.notNull())
    .addColumn('cityName', 'text', (column) => column.notNull())
    .addColumn('timeZone', 'text', (column) => column.notNull())
    .addColumn('cell', 'integer', (column) => column.notNull())
    .addColumn('searchKey', 'text', (column) => column.notNull())
    // 'starter' for a bundled venue, 'import' for an operator's, 'pin' for a host's own.
    .addColumn('source', 'text', (column) => column.notNull())
    .addColumn('authorId', 'text', (column) => column.references('users.id').onDelete('set null'))
    // Pins that mark the same spot share this value.
    .addColumn('spotId', 'text')
    .addColumn('isWithdrawn', 'integer', (column) => column.notNull().defaultTo(0))
    .addColumn('createdAt', 'bigint', (column) => column.notNull())
    .execute();

  await db.schema.createIndex('placesByCell').on('places').columns(['cell', 'lat']).execute();
  await db.schema.createIndex('placesBySpot').on('places').column('spotId').execute();
  await db.schema.createIndex('placesByAuthor').on('places').column('authorId').execute();
}
