/** What tells a city from its namesakes: "Oregon, US". */
export const cityContext = ({ name, region, countryCode }) =>
  [region !== name && region, countryCode].filter(Boolean).join(', ');

export const cityLabel = (city) => `${city.name}, ${cityContext(city)}`;
