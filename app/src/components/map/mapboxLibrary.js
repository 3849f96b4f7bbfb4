import 'mapbox-gl/dist/mapbox-gl.css';

export { default } from 'mapbox-gl';
