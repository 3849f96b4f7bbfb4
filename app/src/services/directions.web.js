/** Hands the venue to the device's own maps app. It fails on a computer that has none. */
export async function openDirections({ apple, geo }) {
  if (/android/i.test(navigator.userAgent)) window.location.assign(geo);
  else if (/iphone|ipad|macintosh/i.test(navigator.userAgent))
    window.open(apple, '_blank', 'noopener,noreferrer');
  else throw new Error('No maps app');
}
