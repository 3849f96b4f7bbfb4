/** What tells a city from its namesakes: "Oregon, United States". */
export const cityContext = ({ name, region, country, countryCode }) =>
  [region !== name && region, country ?? countryCode].filter(Boolean).join(', ');

export const cityLabel = (city) => `${city.name}, ${cityContext(city)}`;
