import { create } from 'zustand';
import { MAX_TEXT_SCALE } from './tokens';

const USUAL_REM = 16;

const readScale = () => parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_REM;
const useStore = create(() => ({ scale: readScale() }));

// No event tells of a change to the browser's font size, but a box one rem wide follows it.
const gauge = document.body.appendChild(document.createElement('div'));
gauge.style.cssText = 'position: fixed; width: 1rem';
new ResizeObserver(() => useStore.setState({ scale: readScale() })).observe(gauge);

export const useTextScale = () => useStore(({ scale }) => scale);

/** react-native-web writes sizes in pixels, which ignore the browser's font size. Rems follow it. */
export function scalable(face, maxScale = MAX_TEXT_SCALE) {
  const length = (size) => size && `min(${size / USUAL_REM}rem, ${size * maxScale}px)`;
  return { ...face, fontSize: length(face.fontSize), lineHeight: length(face.lineHeight) };
}
