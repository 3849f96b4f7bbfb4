import { distanceKm } from '@local-chess/domain';
import { PROMINENT_WEIGHT } from './build.js';
import { liesIn } from './qualifiers.js';
import { searchKey } from './searchKey.js';
import { oneEditAway } from './typos.js';

const MAX_RESULTS = 10;
const MAX_COMPLETIONS = 100;
const MAX_NAME_WORDS = 6;

// How much of a name's weight counts, by the way it matched.
const TRUST = { exact: 1, qualified: 0.1, prefix: 0.01, typo: 0.0005 };

// Below this, a large city one typo away may be likelier than what matched as typed.
const CONFIDENT_SCORE = 5000;

const NEARBY = { boost: 20, fadeKm: 50 };

const matchesOf = (names) => `
  SELECT cityId, likelyCityId, region, regionCode, countryCode, lat, lng, weight
  FROM (${names}) AS matches CROSS JOIN towns ON towns.id = matches.townId`;

const completionsFrom = (source, condition) => `
  SELECT townId, weight FROM ${source}
  WHERE key > @key AND key < @key || char(0x10ffff) AND ${condition}
  ORDER BY weight DESC LIMIT ${MAX_COMPLETIONS}`;

/** Each way to read the key as a name followed by a region or country: "paris | tx". */
function splitsOf(key) {
  const words = key.split(' ');
  return words.slice(1, MAX_NAME_WORDS + 1).map((_, at) => ({
    name: words.slice(0, at + 1).join(' '),
    qualifier: words.slice(at + 1).join(' '),
  }));
}

const scored = (towns, trust) => towns.map((town) => ({ town, score: town.weight * trust }));

const nearness = (town, near) =>
  near ? 1 + NEARBY.boost / (1 + (distanceKm(town, near) / NEARBY.fadeKm) ** 2) : 1;

/** Returns a function from typed text to city ids, best first. */
export function createCitySearch(db) {
  const byKeys = db.prepare(
    matchesOf('SELECT townId, weight FROM json_each(?) CROSS JOIN names ON names.key = value'),
  );
  const byProminentPrefix = db.prepare(
    matchesOf(completionsFrom('names INDEXED BY prominentNames', `weight >= ${PROMINENT_WEIGHT}`)),
  );
  const byPrefix = db.prepare(matchesOf(completionsFrom('names', 'TRUE')));

  const named = (keys) => byKeys.all(JSON.stringify(keys));

  function completions(key) {
    const prominent = byProminentPrefix.all({ key });
    const isEnough = new Set(prominent.map((town) => town.cityId)).size >= MAX_RESULTS;
    return isEnough ? prominent : byPrefix.all({ key });
  }

  const qualified = (key, spellingsOf) =>
    splitsOf(key).flatMap(({ name, qualifier }) =>
      named(spellingsOf(name)).filter((town) => liesIn(town, qualifier)),
    );

  function matches(key) {
    const inRegion = qualified(key, (name) => [name]);
    const asTyped = [
      ...scored(named([key]), TRUST.exact),
      ...scored(inRegion, TRUST.qualified),
      ...scored(completions(key), TRUST.prefix),
    ];
    if (inRegion.length > 0 || asTyped.some(({ score }) => score >= CONFIDENT_SCORE)) {
      return asTyped;
    }
    const corrected = [...named(oneEditAway(key)), ...qualified(key, oneEditAway)];
    return [...asTyped, ...scored(corrected, TRUST.typo)];
  }

  return function searchCityIds(text, near) {
    const key = searchKey(text);
    if (!key) return [];
    const found = matches(key);
    // Regions are known only by their English names, so "München, Bayern" is read as "München".
    if (found.length === 0 && text.includes(',')) return searchCityIds(text.split(',')[0], near);
    const ranked = found
      .map(({ town, score }) => ({ town, score: score * nearness(town, near) }))
      .sort((a, b) => b.score - a.score);
    // The best match may be a neighbourhood, so the city around it is offered next.
    const [best, ...others] = ranked.map(({ town }) => town);
    if (!best) return [];
    const ids = [best.cityId, best.likelyCityId, ...others.map(({ cityId }) => cityId)];
    return [...new Set(ids)].slice(0, MAX_RESULTS);
  };
}
