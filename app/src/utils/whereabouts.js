/** A place's address, with its city unless the address names it already. */
export function whereabouts({ address = '', cityName }) {
  const parts = address.includes(cityName) ? [address] : [address, cityName];
  return parts.filter(Boolean).join(', ');
}
