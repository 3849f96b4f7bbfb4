export const mapboxStyle = (dark) => `mapbox://styles/mapbox/${dark ? 'dark-v11' : 'streets-v12'}`;
