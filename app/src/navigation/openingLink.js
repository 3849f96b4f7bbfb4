import { Linking } from 'react-native';

// Undefined until the link that launched the app has been used or replaced.
let held;
let follow = null;

/** Keeps the latest link that arrives while there is no navigator. Returns a function to stop. */
export function holdLinks() {
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (follow) follow(url);
    else held = url;
  });
  return () => subscription?.remove();
}

export function forgetLink() {
  held = null;
}

/** React Navigation's link source. Each link opens once, so the next player does not get it. */
export const linkSource = {
  getInitialURL() {
    const link = held === undefined ? Linking.getInitialURL() : held;
    forgetLink();
    return link;
  },
  subscribe(listener) {
    follow = listener;
    return () => {
      follow = null;
    };
  },
};
