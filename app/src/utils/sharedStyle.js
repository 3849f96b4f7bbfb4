import { StyleSheet } from 'react-native';

/**
 * Wraps `build`, whose arguments must be plain values, so that each style is made once. A browser
 * then gets a class, where a fresh object would be converted to inline CSS at every render.
 */
export function sharedStyle(build) {
  const built = new Map();
  return (...values) => {
    const key = values.join();
    if (!built.has(key)) built.set(key, StyleSheet.create({ style: build(...values) }).style);
    return built.get(key);
  };
}
