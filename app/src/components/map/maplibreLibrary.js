import 'maplibre-gl/dist/maplibre-gl.css';

export { default } from 'maplibre-gl';
