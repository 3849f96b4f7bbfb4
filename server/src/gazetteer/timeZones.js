import { find, setCache } from 'geo-tz/all';
import { LRUCache } from 'lru-cache';

// Unbounded, the library keeps every border it has read: about 380 MB for the whole world.
setCache({ store: new LRUCache({ max: 200 }) });

/** The IANA zones at a point. There are several where zones overlap or meet. */
export const zonesAt = ({ lat, lng }) => find(lat, lng);

/** At sea, a zone is only an offset from the longitude. */
export const isNautical = (zone) => zone.startsWith('Etc/');
