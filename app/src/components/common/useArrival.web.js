import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef, useSyncExternalStore } from 'react';
import { shellWords } from '../../constants/shellWords';

/** Like `useIsFocused`, but also for the screens that come before the navigator. */
function useIsInFront() {
  const navigation = useContext(NavigationContext);
  return useSyncExternalStore(
    (onChange) => {
      const stops = ['focus', 'blur'].map((name) => navigation?.addListener(name, onChange));
      return () => stops.forEach((stop) => stop?.());
    },
    () => navigation?.isFocused() ?? true,
  );
}

/**
 * Gives the props for a screen's frame. When the screen comes to the front it names the page, and
 * takes the keyboard's focus: to its top at first, and later back to where it was.
 */
export function useArrival(title) {
  const isInFront = useIsInFront();
  const frame = useRef(null);
  const lastFocused = useRef(null);

  useEffect(() => {
    if (isInFront) document.title = shellWords.pageTitle(title);
  }, [isInFront, title]);

  useEffect(() => {
    if (!isInFront) return undefined;
    // A frame later the navigator has hidden the screen before, and autoFocus has had its turn.
    const request = requestAnimationFrame(() => {
      const { activeElement, body } = document;
      if (activeElement !== body && activeElement.offsetParent) return;
      const target = lastFocused.current?.offsetParent ? lastFocused.current : frame.current;
      target?.focus({ preventScroll: true });
    });
    return () => cancelAnimationFrame(request);
  }, [isInFront]);

  return {
    ref: frame,
    role: 'main',
    tabIndex: -1,
    // A tab that is not in front is only covered, so Tab would still walk through it.
    // `inert` would stop that too, but restyles the whole screen at each switch.
    style: isInFront ? null : { contentVisibility: 'hidden' },
    'aria-label': title,
    // React also reports the focus in a screen's sheets, which lie outside its frame.
    onFocus({ target }) {
      if (frame.current.contains(target)) lastFocused.current = target;
    },
  };
}
