import { TextDecoder, getBOMEncoding } from '@exodus/bytes/encoding.js';
import Papa from 'papaparse';

const COLUMN_NAMES = {
  name: ['name', 'venue', 'title'],
  address: ['address'],
  lat: ['lat', 'latitude', 'y'],
  lng: ['lng', 'lon', 'long', 'longitude', 'x'],
};

function decode(bytes, encoding) {
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? encoding, { fatal: true });
  try {
    return decoder.decode(bytes);
  } catch {
    throw new Error(
      `The file is not ${decoder.encoding} text. Save it as UTF-8, or name its encoding, as in --encoding windows-1252.`,
    );
  }
}

/** No coordinate reaches a thousand, so a comma can only be the decimal mark. */
function degrees(cell = '') {
  // Wikipedia and map sites write 4.14° W.
  const [, number, side] = /^(.*?)\s*°?\s*([NSEW])?$/s.exec(cell.normalize('NFKC').trim());
  const text = number.replace(',', '.').replace('−', '-');
  if (!/^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(text)) return undefined;
  return side === 'S' || side === 'W' ? -Math.abs(text) : Number(text);
}

/** Where each field is, if these cells are the header. */
function columnsOf(cells) {
  const headings = cells.map((cell) => cell.trim().toLowerCase().replace(/^@/, ''));
  const indexOf = (names) => headings.indexOf(names.find((name) => headings.includes(name)));
  const at = Object.fromEntries(
    Object.entries(COLUMN_NAMES).map(([field, names]) => [field, indexOf(names)]),
  );
  return [at.name, at.lat, at.lng].includes(-1) ? null : at;
}

const isBlank = (cells) => cells.every((cell) => cell.trim() === '');

function tableRows(text) {
  for (const delimiter of [',', ';', '\t']) {
    const { data, errors } = Papa.parse(text.replace(/\r\n?/g, '\n'), { delimiter });
    const headerIndex = data.findIndex(columnsOf);
    if (headerIndex === -1) continue;
    // A stray quote swallows the rows after it, so none of them can be trusted.
    if (errors.length > 0) throw new Error(`Row ${errors[0].row + 1}: ${errors[0].message}.`);

    const header = data[headerIndex];
    const at = columnsOf(header);
    return data.flatMap((cells, index) => {
      if (index <= headerIndex || isBlank(cells)) return [];
      const where = `row ${index + 1}`;
      if (!isBlank(cells.slice(header.length))) return { where, fault: 'more cells than headings' };
      const position = { lat: degrees(cells[at.lat]), lng: degrees(cells[at.lng]) };
      return { where, name: cells[at.name], address: cells[at.address], ...position };
    });
  }
  throw new Error(
    'No row has the headings name, lat and lng, and the file does not start as GeoJSON.',
  );
}

/** The middle of a geometry's bounds, which for a point is the point. */
function centreOf(geometry) {
  const pointsOf = (list) => {
    if (!Array.isArray(list) || list.length === 0) return [];
    return Array.isArray(list[0]) ? list.flatMap(pointsOf) : [list];
  };
  const points = pointsOf(geometry?.coordinates);
  const middle = (axis) => {
    const values = points.map((point) => degrees(String(point[axis]))).sort((a, b) => a - b);
    return values.every(Number.isFinite) ? (values[0] + values.at(-1)) / 2 : undefined;
  };
  return { lng: middle(0), lat: middle(1) };
}

function osmAddress(tags) {
  const street = [tags['addr:street'], tags['addr:housenumber']].filter(Boolean).join(' ');
  return [street, tags['addr:city']].filter(Boolean).join(', ');
}

function geoJsonRows(text) {
  const json = JSON.parse(text);
  const features = json.type === 'Feature' ? [json] : json.features;
  if (!Array.isArray(features)) throw new Error('The file is JSON, but has no GeoJSON features.');
  return features.map((feature, index) => {
    const tags = Object.fromEntries(
      Object.entries(feature?.properties ?? {}).map(([key, value]) => [key.toLowerCase(), value]),
    );
    return {
      where: `feature ${index + 1}`,
      name: COLUMN_NAMES.name.map((key) => tags[key]).find(Boolean),
      address: tags.address ?? osmAddress(tags),
      ...centreOf(feature?.geometry),
    };
  });
}

/** The unchecked rows of a GeoJSON, CSV or TSV file. A file that cannot be read throws. */
export function readVenueFile(bytes, encoding) {
  const text = decode(bytes, encoding);
  return text.trimStart().startsWith('{') ? geoJsonRows(text) : tableRows(text);
}
