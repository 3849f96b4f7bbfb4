import { Share } from 'react-native';

/** Resolves to true when the link was copied instead, which a phone never needs. */
export async function shareLink({ text, url }) {
  // Android's sheet ignores a separate `url`.
  await Share.share({ message: `${text}\n${url}` });
  return false;
}
