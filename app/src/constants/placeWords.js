export const placeWords = {
  search: 'Search for a city',
  searchExample: 'Berlin, São Paulo, 東京…',
  searching: 'Searching',
  noMatch: 'No city by that name. Check the spelling, or try the nearest larger town.',
  needsNetwork: 'City search needs a connection.',
  retry: 'Try again',
};
