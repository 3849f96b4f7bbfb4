import { lat as latitude, lng as longitude } from '@local-chess/domain';

const NUMBER = String.raw`([-+]?\d+(?:\.\d+)?)`;

// A link's marker comes before its view: the map may have been panned away from the place.
const LINK_PATTERNS = [
  `!3d${NUMBER}!4d${NUMBER}`,
  `mlat=${NUMBER}&mlon=${NUMBER}`,
  `[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${NUMBER},[+ ]*${NUMBER}`,
  `/(?:place|search)/${NUMBER},[+ ]*${NUMBER}`,
  `(?:@|^geo:|[?&]ll=)${NUMBER},${NUMBER}`,
  String.raw`map=[\d.]+/${NUMBER}/${NUMBER}`,
].map((source) => new RegExp(source, 'i'));

const PART = String.raw`\d+(?:\.\d+)?`;
const ANGLE = String.raw`([-+]?${PART})(?:\s*°(?:\s*(${PART})\s*'?(?:\s*(${PART})\s*"?)??)??)?`;
const COMPASS = '([NSEW])';
const GAP = String.raw`[\s,;/]`;

/** Each shape of a written pair, with where its captures hold the letters and the angles. */
const PAIR_SHAPES = [
  {
    pattern: new RegExp(String.raw`^${ANGLE}\s*${COMPASS}${GAP}*${ANGLE}\s*${COMPASS}$`),
    read: (found) => [axis(found.slice(1, 4), found[4]), axis(found.slice(5, 8), found[8])],
  },
  {
    pattern: new RegExp(String.raw`^${COMPASS}\s*${ANGLE}${GAP}*${COMPASS}\s*${ANGLE}$`),
    read: (found) => [axis(found.slice(2, 5), found[1]), axis(found.slice(6, 9), found[5])],
  },
  {
    pattern: new RegExp(`^${ANGLE}${GAP}+${ANGLE}$`),
    read: (found) => [axis(found.slice(1, 4)), axis(found.slice(4, 7))],
  },
];

function axis([degrees, minutes = 0, seconds = 0], letter) {
  const size = Math.abs(degrees) + minutes / 60 + seconds / 3600;
  const isNegative = degrees.startsWith('-') || letter === 'S' || letter === 'W';
  return {
    value: minutes < 60 && seconds < 60 ? size * (isNegative ? -1 : 1) : NaN,
    isEastWest: letter && 'EW'.includes(letter),
  };
}

function fromLink(link) {
  const plain = link.replace(/%2C/gi, ',').replace(/%20|%2B/gi, ' ');
  const found = LINK_PATTERNS.map((pattern) => pattern.exec(plain)).find(Boolean);
  return found && [Number(found[1]), Number(found[2])];
}

function tidyPair(text) {
  const plain = text
    .toUpperCase()
    .replace(/\b(LATITUDE|LONGITUDE|LAT|LONG|LON|LNG)\b\s*[:=]?|[()[\]]/g, ' ')
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[，、]/g, ',')
    .replace(/\s+/g, ' ')
    .trim();
  return plain.includes('.') ? plain : plain.replace(/(\d),(\d+)/g, '$1.$2');
}

function fromPair(text) {
  const plain = tidyPair(text);
  for (const { pattern, read } of PAIR_SHAPES) {
    const found = pattern.exec(plain);
    if (!found) continue;
    const [first, second] = read(found);
    if (first.isEastWest !== undefined && first.isEastWest === second.isEastWest) return null;
    return first.isEastWest ? [second.value, first.value] : [first.value, second.value];
  }
  return null;
}

/** Six decimals are about ten centimetres. */
const rounded = (degrees) => Number(degrees.toFixed(6));

/**
 * The `{lat, lng}` in pasted text, or null. It reads decimal degrees (with a point or a comma),
 * degrees, minutes and seconds, and map links that spell out a position. No link is opened.
 */
export function parseCoordinates(text) {
  const trimmed = text.trim();
  const pair = /^geo:|https?:\/\//i.test(trimmed) ? fromLink(trimmed) : fromPair(trimmed);
  if (!pair) return null;
  const [lat, lng] = pair.map(rounded);
  return latitude.safeParse(lat).success && longitude.safeParse(lng).success ? { lat, lng } : null;
}

export const formatCoordinates = ({ lat, lng }) => `${rounded(lat)}, ${rounded(lng)}`;
