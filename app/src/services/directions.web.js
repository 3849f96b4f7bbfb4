/** Only Android hands `geo:` links to an app. Apple's link also opens in any other browser. */
export async function openDirections({ apple, geo }) {
  if (/android/i.test(navigator.userAgent)) window.location.assign(geo);
  else window.open(apple, '_blank', 'noopener,noreferrer');
}
