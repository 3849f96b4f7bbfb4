/** Mapbox's library is licensed to token holders only, so it is not even fetched without one. */
export async function loadGlLibrary(token) {
  const library = await (token ? import('./mapboxLibrary') : import('./maplibreLibrary'));
  return library.default;
}
