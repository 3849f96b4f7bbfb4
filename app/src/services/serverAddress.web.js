/** The server serves the browser app itself, and the refresh cookie needs the same origin. */
export const serverUrl = () => window.location.origin;
