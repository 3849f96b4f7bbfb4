const COMMON = {
  'cross-origin-resource-policy': 'same-origin',
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
};

/** For every answer but the browser app's files: data, which is never shown, framed or kept. */
export const API_HEADERS = {
  ...COMMON,
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
};

const MAPBOX = 'https://api.mapbox.com https://*.tiles.mapbox.com https://events.mapbox.com';

export function pageHeaders({ mapboxToken }) {
  const policy = [
    "default-src 'self'",
    "script-src 'self'",
    // React Native for Web writes its styles into the page.
    "style-src 'self' 'unsafe-inline'",
    `connect-src 'self'${mapboxToken ? ` ${MAPBOX}` : ''}`,
    // Both map libraries start their workers, and decode images, from blobs.
    "worker-src 'self' blob:",
    "img-src 'self' data: blob:",
    "object-src 'none'",
    "base-uri 'none'",
    "form-action 'self'",
    "frame-ancestors 'none'",
  ];
  return {
    ...COMMON,
    'content-security-policy': policy.join('; '),
    'cross-origin-opener-policy': 'same-origin',
    'permissions-policy': 'geolocation=(self), camera=(), microphone=()',
    // Mapbox restricts a token by the referring origin.
    'referrer-policy': 'strict-origin',
    'x-frame-options': 'DENY',
  };
}
