// Browsers offer service workers on HTTPS and localhost only. Elsewhere the app needs the network
// to start, and is otherwise the same.
addEventListener('load', () => {
  navigator.serviceWorker?.register('/service-worker.js').catch((error) => {
    console.warn('The app could not be saved for offline use.', error);
  });
});
