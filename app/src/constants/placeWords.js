export const placeWords = {
  search: 'Search for a city',
  searchExample: 'Type its name',
  noMatch: 'No city by that name. Check the spelling, or try the nearest larger town.',
  needsNetwork: 'City search needs a connection.',
  retry: 'Try again',
  locate: 'Use my location',
  locateHint: 'Used once to find your city, then discarded.',
  noPosition: 'Your location is not available. Search for your city instead.',
};
