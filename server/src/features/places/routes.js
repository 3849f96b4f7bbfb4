import { fromQuery, lat, lng, positionQuery, searchText } from '@local-chess/domain';
import { z } from 'zod';
import { city, place } from '../../shapes.js';

const searchQuery = z
  .object({
    q: searchText,
    kind: fromQuery(z.enum(['city', 'venue'], 'Use city or venue.').optional()),
    lat: fromQuery(lat.optional(), Number),
    lng: fromQuery(lng.optional(), Number),
  })
  .superRefine((query, context) => {
    if ((query.lat === undefined) === (query.lng === undefined)) return;
    const missing = query.lat === undefined ? 'lat' : 'lng';
    context.addIssue({ code: 'custom', path: [missing], message: 'Give both lat and lng.' });
  });

const searchResult = z.discriminatedUnion('kind', [
  city.extend({ kind: z.literal('city') }),
  place.extend({ kind: z.literal('venue') }),
]);

const basemap = z.object({
  land: z.object({
    type: z.literal('MultiPolygon'),
    coordinates: z.array(z.array(z.array(z.array(z.number())))),
  }),
  towns: z.array(
    z.object({ name: z.string(), lat: z.number(), lng: z.number(), population: z.int() }),
  ),
});

export default function placeRoutes(app, { places }) {
  app.get(
    '/places/search',
    {
      schema: {
        summary: 'Search cities and venues; with a position and an empty q, list nearby venues',
        querystring: searchQuery,
        response: { 200: z.object({ results: z.array(searchResult) }) },
      },
    },
    async ({ user, query }) => ({ results: await places.search(user.id, query) }),
  );

  app.get(
    '/places/reverse',
    {
      schema: {
        summary: 'Name the city at a position, which is not kept',
        querystring: positionQuery,
        response: { 200: z.object({ city }) },
      },
    },
    async ({ query }) => ({ city: places.cityAt(query) }),
  );

  app.get(
    '/places/credits',
    {
      schema: {
        summary: 'List the sources and licences of the venue lists that the operator imported',
        response: {
          200: z.object({
            credits: z.array(z.object({ credit: z.string(), url: z.string().nullable() })),
          }),
        },
      },
    },
    async () => ({ credits: await places.credits() }),
  );

  app.get(
    '/places/basemap',
    {
      schema: {
        summary: 'Get the land and towns around a position, to draw a map without Mapbox',
        querystring: positionQuery,
        response: { 200: basemap },
      },
    },
    async ({ query }) => places.basemap(query),
  );
}
