import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const APPLE_TYPES = { 'text/calendar': 'com.apple.ical.ics', 'application/json': 'public.json' };

/** Hands a text file to the share sheet, which needs no calendar or storage permission. */
export async function offerFile(name, mimeType, text) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType, UTI: APPLE_TYPES[mimeType] });
}
