export const DATA_CREDITS = [
  {
    name: 'GeoNames',
    use: 'Cities, regions and time zones. Creative Commons Attribution 4.0.',
    url: 'https://www.geonames.org/about.html',
  },
  {
    name: 'Natural Earth',
    use: 'Coastlines on the plain map. Public domain.',
    url: 'https://www.naturalearthdata.com/about/terms-of-use/',
  },
  {
    name: '© OpenStreetMap contributors',
    use: 'Time zone boundaries, through timezone-boundary-builder. Open Database License.',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    name: 'Starter venues',
    use: 'Compiled by a language model from general knowledge. Positions are approximate.',
  },
];

export const importedCredit = ({ credit, url }) => ({
  name: credit,
  use: 'Venues in search.',
  url,
});
