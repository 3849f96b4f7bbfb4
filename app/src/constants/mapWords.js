const events = (count) => (count === 1 ? '1 event' : `${count} events`);

export const mapWords = {
  eventsMap: 'Map of events',
  pickerMap: 'Map for choosing the place',
  venueMap: (name) => `Map of ${name}`,
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  locate: 'Use my location',
  showAll: 'Show all events',
  noStreets: 'No streets on this map · © GeoNames',
  unavailable: 'The map could not be loaded.',
  ring: (km) => `${km} km`,
  cluster: (count) => `${events(count)} in this area`,
  venue: (count, place) => `${events(count)} at ${place}`,
  pin: (title, place, when) => `${title}, ${place}, ${when}`,
  withFriends: (label) => `${label}, friends going`,
  chosenPlace: 'Chosen place',
  device: 'Your approximate location',
  friendsGoing: 'Friends going',
  onNow: 'On now',
};
