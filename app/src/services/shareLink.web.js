import { setStringAsync } from 'expo-clipboard';

/** Resolves to true when the browser has no share sheet and the link was copied instead. */
export async function shareLink({ text, url }) {
  if (!navigator.share) {
    if (!(await setStringAsync(url))) throw new Error('The clipboard refused the link.');
    return true;
  }
  try {
    await navigator.share({ text, url });
  } catch (error) {
    const wasDismissed = error.name === 'AbortError';
    if (!wasDismissed) throw error;
  }
  return false;
}
